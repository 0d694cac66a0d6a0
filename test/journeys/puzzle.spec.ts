import { getMe } from '@runback/core/api/account';
import { DAY_MS } from '@runback/core/calendar';
import { chunk } from 'lodash-es';
import sharp from 'sharp';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, selectAlbum, test } from '../harness/console';
import { getAnswer, getDailyRound, getUnlimitedRound, solveRound, submitGuess } from '../harness/puzzle';
import { guessAlbum } from '../harness/puzzleActions';

function findGrid(page, size) {
  return page.getByRole('img', { name: `Pixelated album cover, ${size} by ${size} blocks` });
}

/** Counts the colours on a vertical line through the second column of a 4 by 4 grid, below its first row. */
async function countColumnColors(page) {
  const image = sharp(await findGrid(page, 4).screenshot());
  const cellSize = Math.floor((await image.metadata()).width / 4);
  const line = {
    left: Math.floor(1.5 * cellSize),
    top: Math.floor(1.5 * cellSize),
    width: 1,
    height: 2 * cellSize,
  };
  const pixels = await image.extract(line).ensureAlpha().raw().toBuffer();
  return new Set(chunk(pixels, 4).map(String)).size;
}

test.describe('cover puzzle @puzzle', () => {
  test('a solve on the third guess adds 20 XP, and a second daily play is refused @check12', async ({
    world,
    openApp,
  }) => {
    const user = await world.listener();
    const round = await getDailyRound(user);
    const answer = await getAnswer(world, round);
    const wrongAlbums = [await world.album(), await world.album()];
    const page = await openApp(user);

    await tapButton(page, /^Daily puzzle/);
    await expect(findGrid(page, 4)).toBeVisible();
    await guessAlbum(page, wrongAlbums[0].title);
    await expect(findGrid(page, 6)).toBeVisible();
    await guessAlbum(page, wrongAlbums[1].title);
    await expect(findGrid(page, 9)).toBeVisible();
    await guessAlbum(page, answer.title);

    await expect(findText(page, 'Solved on guess 3')).toBeVisible();
    await expect(findText(page, '+20 XP')).toBeVisible();

    await tapButton(page, 'Back');
    await tapButton(page, /^Daily puzzle Solved on guess 3/);
    await expect(findButton(page, 'Play unlimited')).toBeVisible();
    await expect(findButton(page, 'Guess')).toBeHidden();
    await expect(submitGuess(user, round, answer.id)).rejects.toMatchObject({ status: 409 });
    expect(await user.call(getMe, {})).toMatchObject({ xp: 20 });
  });

  test('the cover is drawn as solid blocks', async ({ world, openApp }) => {
    await world.query(`update albums set cover_url = null where title <> 'Vending Machine Dreams'`);

    const page = await openApp(await world.listener(), '/puzzle');

    await expect.poll(() => countColumnColors(page)).toBe(3);
  });

  test('an unlimited round survives a restart, pays 5 XP and leads to the next', async ({
    world,
    openApp,
  }) => {
    const user = await world.listener();
    await solveRound(world, user, await getDailyRound(user));
    const page = await openApp(user, '/puzzle');

    await tapButton(page, 'Play unlimited');
    await tapButton(page, 'Skip');
    await findText(page, 'Guess 2 of 6').waitFor();
    await page.reload();
    await guessAlbum(page, (await getAnswer(world, await getUnlimitedRound(user))).title);

    await expect(findText(page, 'Solved on guess 2')).toBeVisible();
    await expect(findText(page, '+5 XP')).toBeVisible();
    await tapButton(page, 'Next cover');
    await expect(findText(page, 'Guess 1 of 6')).toBeVisible();
  });

  test('offline, the puzzle says so and disables guessing until the connection returns', async ({
    world,
    openApp,
  }) => {
    const page = await openApp(await world.listener(), '/puzzle');
    await findGrid(page, 4).waitFor();

    await page.context().setOffline(true);
    await expect(findText(page, /^Offline$/)).toBeVisible();
    await expect(findButton(page, 'Guess')).toBeDisabled();
    await expect(findButton(page, 'Skip')).toBeDisabled();

    await page.context().setOffline(false);
    await tapButton(page, 'Skip');
    await expect(findText(page, 'Guess 2 of 6')).toBeVisible();
  });

  test("a guess after midnight opens the new day's puzzle", async ({ world, openApp }) => {
    const page = await openApp(await world.listener(), '/puzzle');
    await tapButton(page, 'Skip');
    await findText(page, 'Guess 2 of 6').waitFor();
    await expect(findButton(page, 'Skip')).toBeEnabled();

    world.clock.advance(DAY_MS);
    await tapButton(page, 'Skip');

    await expect(findText(page, 'This puzzle has closed')).toBeVisible();
    await expect(findText(page, 'Guess 1 of 6')).toBeVisible();
  });

  test("an editor chooses the day's album in the console, and removes it", async ({ world, openConsole }) => {
    const page = await openConsole('/puzzles');

    await page.getByRole('link', { name: 'Choose an album' }).click();
    await page.getByLabel('Day (UTC)').fill('2027-03-03');
    await selectAlbum(page, 'Four Corners');
    await page.getByRole('button', { name: 'Save' }).click();

    const row = page.getByRole('row', { name: /2027-03-03.*Four Corners.*An editor/ });
    await expect(row).toBeVisible();
    expect(await getAnswer(world, await getDailyRound(await world.listener()))).toMatchObject({
      title: 'Four Corners',
    });

    await row.getByRole('button', { name: 'Remove' }).click();
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expect(page.getByText('No Daily puzzles found')).toBeVisible();
    expect(await world.query('select from puzzle_days')).toEqual([]);
  });
});
