/** The `test` of browserTest.ts, with a way to open the editors' console on the same server. */
import type { Page } from '@playwright/test';
import { expect, test as appTest } from './browserTest';
import { createEditor } from './editor';

export { expect };

interface Fixtures {
  /** Opens the console at `path`, such as `/albums`. The test fails if the page throws. */
  openConsole: (path?: string, options?: { isSignedIn: boolean }) => Promise<Page>;
}

const DESKTOP_CONTEXT_OPTIONS = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

export const test = appTest.extend<Fixtures>({
  async openConsole({ browser, world }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provide(async (path = '/', { isSignedIn } = { isSignedIn: true }) => {
      const { token } = await createEditor(world);
      const localStorage = isSignedIn ? [{ name: 'runback.console.token', value: token }] : [];
      const context = await browser.newContext({
        ...DESKTOP_CONTEXT_OPTIONS,
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      pages.push(page);
      await page.goto(`${world.url}/admin#${path}`);
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});

/** Selects an album in an `AlbumInput`. */
export async function selectAlbum(page: Page, title: string, label = 'Album'): Promise<void> {
  await page.getByRole('combobox', { name: label }).fill(title);
  await page.getByRole('option', { name: title }).first().click();
}
