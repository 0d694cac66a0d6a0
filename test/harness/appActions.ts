/** Steps that several browser tests perform. */
import { expect, type Locator, type Page } from '@playwright/test';
import type { Mailbox } from '@runback/dev/server/mailbox';
import { selectTab, tapButton } from './appPage';
import { startSliderDrag } from './touch';

export async function signInByEmail(page: Page, mailbox: Mailbox, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, 'Send me a code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(mailbox.codeFor(email));
  await tapButton(page, 'Sign in');
}

export async function completeOnboarding(page: Page, handle: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Start rating');
}

export async function openAlbumFromSearch(page: Page, searchText: string, title: string): Promise<void> {
  await selectTab(page, 'Search');
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name: title }).first().tap();
}

export function findSlider(page: Page, index: number): Locator {
  return page.getByRole('slider').nth(index);
}

export async function dragSlider(slider: Locator, score: number): Promise<void> {
  const touch = await startSliderDrag(slider, score);
  await touch.release();
  await expect(slider).toHaveAttribute('aria-valuetext', score.toFixed(1));
}

/** Sets the first tracks of the Rate screen in order. `null` marks a track N/A. */
export async function scoreTracks(page: Page, values: (number | null)[]): Promise<void> {
  for (const [index, value] of values.entries()) {
    if (value === null) await page.getByRole('checkbox').nth(index).tap();
    else await dragSlider(findSlider(page, index), value);
  }
}

/** Makes the API unreachable while the app's own files still load. Returns the function that restores it. */
export async function disconnectApi(page: Page, apiUrl: string): Promise<() => Promise<void>> {
  const urlPattern = `${apiUrl}/**`;
  await page.context().route(urlPattern, (route) => route.abort('internetdisconnected'));
  // Makes the app notice now. Otherwise the offline banner could shift the layout during a later gesture.
  await page.context().setOffline(true);
  await page.getByRole('status').filter({ hasText: 'Offline' }).first().waitFor();
  await page.context().setOffline(false);
  return () => page.context().unroute(urlPattern);
}
