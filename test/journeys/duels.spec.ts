import { acceptDuel, createDuel, getDuel } from '@runback/core/api/duels';
import { getMyInvite } from '@runback/core/api/people';
import { completeOnboarding, disconnectApi, scoreTracks, signInByEmail } from '../harness/appActions';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { expect, getSampleAlbum, test } from '../harness/browserTest';
import { makeFriends, rate } from '../harness/world';

async function createChallenge(world) {
  const [challenger, opponent] = [await world.listener(), await world.listener()];
  await makeFriends(challenger, opponent);
  const album = await world.album();
  await rate(await world.listener(), album, 8.3);
  const duel = await challenger.call(createDuel, { body: { opponentId: opponent.id, albumId: album.id } });
  return { challenger, opponent, album, params: { id: duel.id } };
}

test.describe('duels @duels', () => {
  test('two phones go from the invite to the reveal, the XP and a blind rematch', async ({
    world,
    openApp,
  }) => {
    await world.jobs.start();
    await rate(await world.listener(), await getSampleAlbum(world, 'Four Corners'), 8);
    const challenger = await openApp(await world.listener({ handle: 'ana' }), '/leagues/duels');
    let opponent;

    await test.step('the invite survives a restart and sign-up', async () => {
      await tapButton(challenger, 'New duel');
      await tapButton(challenger, 'Invite friends');
      opponent = await openApp(null, `/invite/${await challenger.getByTestId('join-code').innerText()}`);
      await signInByEmail(opponent, world.mailbox, 'ben@runback.test');
      await findText(opponent, 'Pick your name').waitFor();
      await opponent.goto('/');
      await completeOnboarding(opponent, 'ben');
      await tapButton(opponent, 'Accept invite');
      await expect(findText(opponent, "You're friends")).toBeVisible();
    });

    await test.step('the challenge arrives as a push that opens the duel', async () => {
      await tapButton(challenger, 'Back');
      await tapButton(challenger, /^ben/);
      await challenger.getByRole('radio', { name: /^Open book/ }).tap();
      await challenger.getByRole('searchbox').fill('four corners');
      await tapButton(challenger, /^Four Corners/);
      await tapButton(challenger, 'Send challenge');
      await tapButton(opponent, 'ana challenged you to a duel');
      await tapButton(opponent, 'Accept');
    });

    await test.step('both rate, and each sees the reveal', async () => {
      for (const [page, score] of [
        [opponent, 1],
        [challenger, 8],
      ]) {
        await tapButton(page, 'Rate the album');
        await scoreTracks(page, [score, score, null, score]);
        await tapButton(page, 'Save and lock in');
        await tapButton(page, 'Go to the duel');
      }
      await expect(challenger.getByRole('heading', { name: 'You won' })).toBeVisible();
      await expect(opponent.getByRole('heading', { name: 'ana won' })).toBeVisible();
    });

    await test.step("the win adds 20 XP to the rating's 10", async () => {
      await tapButton(challenger, 'Back');
      await selectTab(challenger, 'Season');
      await expect(findButton(challenger, /^\d+ You.* 30$/)).toBeVisible();
    });

    await test.step('"Run it back" sends a blind challenge', async () => {
      await tapButton(opponent, 'Run it back');
      await selectTab(challenger, 'Duels');
      await expect(findButton(challenger, /^Blind duel vs ben/)).toBeVisible();
      await tapButton(challenger, 'Accept');
      await expect(findButton(challenger, 'Rate the album')).toBeVisible();
    });
  });

  test('accepting removes the community score from the cache on the phone', async ({ world, openApp }) => {
    const { opponent, album, params } = await createChallenge(world);
    const page = await openApp(opponent, `/albums/${album.id}`);
    await expect(page.getByRole('group', { name: 'Community 8.3', exact: true })).toBeVisible();
    await page.goto(`/duels/${params.id}`);
    await tapButton(page, 'Accept');
    await tapButton(page, 'Rate the album');
    await scoreTracks(page, [5]);
    await disconnectApi(page, world.url);
    await page.goto(`/albums/${album.id}`);

    await expect(findText(page, 'Sealed until you lock in')).toBeVisible();
    await expect(findText(page, '8.3')).toHaveCount(0);
  });

  test('a saved rating can be locked in as it is', async ({ world, openApp }) => {
    const { opponent, album, params } = await createChallenge(world);
    await rate(opponent, album, 8.4);
    await opponent.call(acceptDuel, { params });
    const page = await openApp(opponent, `/duels/${params.id}`);
    await tapButton(page, 'Lock in 8.4');

    await expect(page.getByRole('heading', { name: /^Waiting for/ })).toBeVisible();
  });

  test('a duel that starts during rating is announced before a Save locks it', async ({ world, openApp }) => {
    const { challenger, opponent, album, params } = await createChallenge(world);
    const page = await openApp(challenger, `/albums/${album.id}/rate`);
    await scoreTracks(page, [7, null, null, null]);
    await opponent.call(acceptDuel, { params });
    await tapButton(page, 'Save rating');

    await expect(findButton(page, 'Save and lock in')).toBeVisible();
    expect((await challenger.call(getDuel, { params })).myScore).toBeNull();
  });

  test('the challenger can withdraw', async ({ world, openApp }) => {
    const { challenger, opponent, params } = await createChallenge(world);
    const page = await openApp(challenger, `/duels/${params.id}`);
    await tapButton(page, 'Withdraw');
    await tapButton(page.getByRole('dialog'), 'Withdraw');

    await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
    expect((await opponent.call(getDuel, { params })).state).toBe('declined');
  });

  test('a code typed in lower case opens its invite', async ({ world, openApp }) => {
    const { code } = await (await world.listener({ handle: 'inviter' })).call(getMyInvite, {});
    const page = await openApp(await world.listener(), '/invite');
    await page.getByRole('textbox').fill(` ${code.toLowerCase()} `);
    await tapButton(page, 'Use code');

    await expect(findText(page, /you and inviter follow each other/)).toBeVisible();
  });

  test('opening Activity clears the unread count', async ({ world, openApp }) => {
    const page = await openApp((await createChallenge(world)).opponent);
    await page.getByRole('tab', { name: 'Activity, 2 new' }).tap();

    await expect(findButton(page, /challenged you to a duel.*New$/i)).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Activity', exact: true })).toBeVisible();
  });
});
