import { findText, selectTab, tapButton } from '../harness/appPage';
import { getSampleUser, test } from '../harness/browserTest';
import { captureScreen } from '../harness/screenshots';

async function captureAndReturn(page, buttonName, screenName) {
  await tapButton(page, buttonName);
  await captureScreen(page, screenName);
  await tapButton(page, 'Back');
}

test('week and season', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'), '/leagues');
  await findText(page, 'The results are in').waitFor();
  await captureScreen(page, 'week-result');
  await tapButton(page, /^See your Season/);
  await findText(page, 'XP by day').waitFor();
  await captureScreen(page, 'season-recap');
  await captureAndReturn(page, 'Final table', 'season-final-table');
  await tapButton(page, 'Back');
  await captureScreen(page, 'week');
  await captureAndReturn(page, 'Streaks', 'streaks');
  await captureAndReturn(page, 'Crowns', 'crowns');
  await selectTab(page, 'Season');
  await captureScreen(page, 'season');
  await captureAndReturn(page, 'Past seasons', 'seasons-past');
  await tapButton(page, 'How XP and prizes work');
  await captureScreen(page, 'season-rules');
});

test('duels', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'), '/leagues/duels');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'duels');
  await captureAndReturn(page, /^Blind duel/, 'duel-received');
  await captureAndReturn(page, /you locked/, 'duel-locked-in');
  await captureAndReturn(page, /Won$/, 'duel-won');
  await captureAndReturn(page, /^This season/i, 'rivalries');
  await tapButton(page, /they locked in/);
  await captureScreen(page, 'duel-my-move');
  await captureAndReturn(page, 'Rate the album', 'duel-rate');
  await tapButton(page, 'Back');
  await tapButton(page, 'New duel');
  await captureScreen(page, 'duel-new-friend');
  await tapButton(page, /^lowpass/);
  await page.getByRole('radio', { name: /^Open book/ }).tap();
  await page.getByRole('searchbox').fill('four corners');
  await tapButton(page, /^Four Corners/);
  await captureScreen(page, 'duel-new');
});

test('people and activity', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'));
  await selectTab(page, 'Activity');
  await captureScreen(page, 'activity');
  await selectTab(page, 'Following');
  await captureScreen(page, 'activity-feed');
  await captureAndReturn(page, /\d\.\d$/, 'person-rating');
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await captureAndReturn(page, 'All trophies', 'cabinet');
  await captureAndReturn(page, 'Invite friends', 'invite');
  await tapButton(page, /Followers$/);
  await captureScreen(page, 'followers');
  await captureAndReturn(page, /^lowpass/, 'person');
});
