import type { Page } from '@playwright/test';
import { tapButton } from './appPage';

/** Guesses the album with `title` on a puzzle screen, through the search sheet. */
export async function guessAlbum(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Guess');
  const searchResponse = page.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().includes('/search?'),
  );
  await page.getByRole('searchbox').fill(title);
  await searchResponse;
  await page.getByRole('dialog').getByText(title, { exact: true }).tap();
  await page.getByRole('searchbox').waitFor({ state: 'detached' });
}
