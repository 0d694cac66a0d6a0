import { signInByEmail } from '../harness/appActions';
import { findText, selectTab, tapButton } from '../harness/appPage';
import { test } from '../harness/browserTest';
import { captureScreen } from '../harness/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await tapButton(page, 'Send me a code');
  await captureScreen(page, 'account-sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('a.rather.long.address@runback.test');
  await tapButton(page, 'Send me a code');
  await findText(page, 'Check your mail').waitFor();
  await captureScreen(page, 'account-code');
});

test("onboarding and a new user's tabs", async ({ world, openApp }) => {
  const page = await openApp(null);
  await signInByEmail(page, world.mailbox, 'new@runback.test');
  await page.getByRole('textbox', { name: 'Handle' }).fill('twenty_letter_handle');
  await captureScreen(page, 'account-profile');
  await tapButton(page, /^Country/);
  await captureScreen(page, 'account-country');
  await tapButton(page, 'Albania');
  await tapButton(page, 'Continue');
  await tapButton(page, /^Follow /);
  await captureScreen(page, 'account-artists');
  await tapButton(page, 'Start rating');

  for (const tab of ['Discover', 'Search', 'Leagues', 'Season', 'Duels', 'Activity', 'Profile']) {
    await selectTab(page, tab);
    await captureScreen(page, `new-user-${tab.toLowerCase()}`);
  }
});
