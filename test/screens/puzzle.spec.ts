import { schedulePuzzle } from '@runback/core/api/puzzle';
import { findText, tapButton } from '../harness/appPage';
import { getSampleAlbum } from '../harness/browserTest';
import { test } from '../harness/console';
import { createEditor } from '../harness/editor';
import { getAnswer, getDailyRound, getUnlimitedRound, playRound } from '../harness/puzzle';
import { guessAlbum } from '../harness/puzzleActions';
import { captureScreen } from '../harness/screenshots';

const LONG_TITLE =
  'The Complete and Unabridged Basement Recordings of a Very Long Winter, Volume Twenty-Seven';

test('daily and unlimited rounds', async ({ world, openApp }) => {
  const user = await world.listener();
  const answer = await getAnswer(world, await getDailyRound(user));
  await world.album({ title: LONG_TITLE, artists: ['夜行バス'] });
  const page = await openApp(user);

  await findText(page, 'Daily puzzle').waitFor();
  await captureScreen(page, 'puzzle-card');
  await tapButton(page, /^Daily puzzle/);
  await captureScreen(page, 'puzzle-first-guess');
  await tapButton(page, 'Guess');
  await captureScreen(page, 'puzzle-picker');
  await tapButton(page, 'Close');
  await tapButton(page, 'Skip');
  await guessAlbum(page, LONG_TITLE);
  await captureScreen(page, 'puzzle-third-guess');
  await page.context().setOffline(true);
  await captureScreen(page, 'puzzle-offline');
  await page.context().setOffline(false);
  await guessAlbum(page, answer.title);
  await captureScreen(page, 'puzzle-solved');

  await tapButton(page, 'Play unlimited');
  await findText(page, 'Worth 5 XP').waitFor();
  await playRound(user, await getUnlimitedRound(user), [null, null, null, null, answer.id]);
  await page.reload();
  await findText(page, 'Guess 6 of 6').waitFor();
  await captureScreen(page, 'puzzle-last-guess');
  await tapButton(page, 'Give up');
  await findText(page, 'Out of guesses').waitFor();
  await captureScreen(page, 'puzzle-failed');
});

test('unlimited mode before its first round', async ({ world, openApp }) => {
  const user = await world.listener();
  const page = await openApp(user, '/puzzle/unlimited');
  await findText(page, "Today's puzzle comes first").waitFor();
  await captureScreen(page, 'puzzle-unlimited-locked');

  await playRound(user, await getDailyRound(user), Array(6).fill(null));
  await page.reload();
  await findText(page, 'Keep guessing').waitFor();
  await captureScreen(page, 'puzzle-unlimited-unlocked');
});

test('a catalogue without covers', async ({ world, openApp }) => {
  await world.query('update albums set cover_url = null');
  const page = await openApp(await world.listener(), '/puzzle');
  await findText(page, 'as soon as albums have covers').waitFor();
  await captureScreen(page, 'puzzle-empty');
});

test('the schedule in the console', async ({ world, openConsole }) => {
  const editor = await createEditor(world);
  const album = await getSampleAlbum(world, 'Four Corners');
  await playRound(editor, await getDailyRound(editor), [null]);
  await editor.call(schedulePuzzle, { params: { day: '2027-03-05' }, body: { albumId: album.id } });

  const page = await openConsole('/puzzles');
  await page.getByText('Locked').waitFor();
  await page.screenshot({ path: '.local/screens/console/puzzles.png', animations: 'disabled' });
  await page.getByRole('link', { name: 'Choose an album' }).click();
  await page.getByRole('combobox', { name: 'Album' }).waitFor();
  await page.screenshot({ path: '.local/screens/console/puzzle-create.png', animations: 'disabled' });
});
