import { getWeek, recordVisit } from '@runback/core/api/seasons';
import { DAY_MS } from '@runback/core/calendar';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { expect, test } from '../harness/browserTest';

const WEEK_END = '2027-03-08T00:00:00Z';
const SEASON_END = '2027-03-15T00:00:00Z';
const SEVEN_DAY_FLAME_COLOR = 'rgb(255, 159, 69)';

async function createUserInFourthPlace(world) {
  let user;
  for (const xp of [900, 800, 700, 600]) {
    user = await world.listener();
    await world.award(user, xp);
  }
  return user;
}

test('opening the app on the seventh day gives the flame a new colour @check5', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  for (let day = 0; day < 6; day += 1) {
    await user.call(recordVisit, { body: { timeZone: 'UTC' } });
    world.clock.advance(DAY_MS);
  }
  const page = await openApp(user, '/profile');

  await expect(page.getByRole('alert')).toContainText('7 days in a row. Your flame has a new colour.');
  await expect(page.getByRole('img', { name: '7-day streak' }).getByText('7')).toHaveCSS(
    'color',
    SEVEN_DAY_FLAME_COLOR,
  );
});

test('fourth place moves up a tier and earns a league trophy @check8', async ({ world, openApp }) => {
  const page = await openApp(await createUserInFourthPlace(world), '/leagues');
  await expect(findButton(page, /^4 You/)).toBeVisible();
  await selectTab(page, 'Search');
  await world.passTo(WEEK_END);
  await selectTab(page, 'Leagues');

  await expect(findText(page, 'Promoted to Silver')).toBeVisible();
  await tapButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Silver league' })).toBeVisible();
  await selectTab(page, 'Profile');
  await expect(page.getByRole('group', { name: 'Top 5, Bronze league' })).toBeAttached();
});

test("a week's result is shown only once @seasons", async ({ world, openApp }) => {
  const user = await createUserInFourthPlace(world);
  await world.passTo(WEEK_END);
  const page = await openApp(user, '/leagues');
  await tapButton(page, 'Continue');
  await expect.poll(async () => (await user.call(getWeek, {})).unseenResult).toBeNull();
  await page.reload();

  await expect(findText(page, "Join this week's league")).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the winner of a season finds the diamond cup in the cabinet @seasons', async ({ world, openApp }) => {
  const user = await world.listener();
  await world.award(user, 5000);
  await world.passTo(SEASON_END);
  const page = await openApp(user, '/leagues');
  await tapButton(page, 'See your Season 2 recap');
  await expect(findText(page, 'You won: Diamond cup')).toBeVisible();
  await tapButton(page, 'Back');
  await selectTab(page, 'Profile');
  await tapButton(page, 'All trophies');

  await expect(page.getByRole('group', { name: 'Diamond cup, #1 in Season 2' })).toBeVisible();
});

test('the standings load their second page on scroll @seasons', async ({ world, openApp }) => {
  const page = await openApp(await world.listener(), '/seasons/1');
  await findButton(page, /^4 /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(findButton(page, /^32 /)).toBeVisible({ timeout: 500 });
  }).toPass();
});
