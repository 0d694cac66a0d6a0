import { getMe, requestCode, signOut, updateMe, verifyCode } from '@runback/core/api/account';
import { DAY_MS, MINUTE_MS } from '@runback/core/calendar';
import { apiCaller } from '@runback/dev/server/apiClient';
import { refusal, test } from '@runback/test/serverTest';
import { expect } from 'vitest';

const email = 'ada@example.test';

async function mailedCode(world, address = email) {
  await world.anonymous(requestCode, { body: { email: address } });
  return world.mailbox.codeFor(email);
}
const verify = (world, code, address = email) =>
  world.anonymous(verifyCode, { body: { email: address, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a mailed code signs in once, and neither it nor the token is stored', async ({ world }) => {
  const code = await mailedCode(world);
  expect(world.mailbox.mails[0].subject.match(/\d+/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
  const { token, user } = await verify(world, code);
  expect(await apiCaller(world.url, token)(getMe, {})).toMatchObject({
    id: user.id,
    handle: null,
    xp: 0,
    isPro: false,
  });
  expect(await refusal(verify(world, code))).toBe('400 wrong_code');
  const stored = await world.query(
    'select code_hash as secret from sign_in_codes union all select token_hash from sessions',
  );
  expect(stored.filter(({ secret }) => secret.includes(code) || secret.includes(token))).toEqual([]);
});

test('an address is the same account in any letter case, and with spaces around it', async ({ world }) => {
  const first = await verify(world, await mailedCode(world));
  const second = await verify(world, await mailedCode(world, ' ADA@Example.test '), 'Ada@example.TEST');
  expect(second.user.id).toBe(first.user.id);
});

test('a code lasts 10 minutes', async ({ world }) => {
  const code = await mailedCode(world);
  world.clock.advance(10 * MINUTE_MS);
  expect(await refusal(verify(world, code))).toBe('400 wrong_code');
});

test.for([
  [4, 'not refused'],
  [5, '400 wrong_code'],
])('after %d wrong tries the right code gives: %s', async ([tries, result], { world }) => {
  const code = await mailedCode(world);
  await Promise.all(Array.from({ length: tries }, () => refusal(verify(world, otherThan(code)))));
  expect(await refusal(verify(world, code))).toBe(result);
});

test('an address gets 5 codes an hour across servers', async ({ world }) => {
  const callers = [world.anonymous, apiCaller((await world.addServer()).url)];
  const results = [];
  for (let ask = 0; ask < 6; ask += 1)
    results.push(await refusal(callers[ask % 2](requestCode, { body: { email } })));
  expect(results).toEqual([...Array(5).fill('not refused'), '429 rate_limited']);
});

test('a mail server that is down is reported', async ({ world }) => {
  await world.mailbox.close();
  expect(await refusal(world.anonymous(requestCode, { body: { email } }))).toBe('503 mail_failed');
});

test('an address cannot carry a second recipient or a header', async ({ world }) => {
  for (const address of [
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
    'nobody',
  ]) {
    expect(await refusal(world.anonymous(requestCode, { body: { email: address } }))).toBe('400 bad_input');
  }
});

test('a session ends by signing out or by age', async ({ world }) => {
  const [leaver, sleeper] = [await world.listener(), await world.listener()];
  await leaver.call(signOut, {});
  expect(await refusal(leaver.call(getMe, {}))).toBe('401 no_session');
  expect(await refusal(sleeper.call(getMe, {}))).toBe('not refused');
  world.clock.advance(180 * DAY_MS);
  expect(await refusal(sleeper.call(getMe, {}))).toBe('401 no_session');
});

test('a handle is 3 to 20 letters, digits or _, and unique in any letter case', async ({ world }) => {
  await world.listener({ handle: 'Taken' });
  const { call } = await world.listener();
  expect(await refusal(call(updateMe, { body: { handle: ' tAKEN ' } }))).toBe('409 handle_taken');
  for (const body of [{ handle: 'ab' }, { handle: 'a b c' }, { handle: 'x'.repeat(21) }, { country: 'XX' }]) {
    expect(await refusal(call(updateMe, { body }))).toBe('400 bad_input');
  }
  expect(await call(updateMe, { body: { handle: ' Free_1 ', country: 'ng' } })).toMatchObject({
    handle: 'Free_1',
    country: 'NG',
  });
});
