/** Playwright's `test`, with a server on a copy of the samples and a way to open the app against it. */
import { expect, type Page, test as baseTest } from '@playwright/test';
import { type Listener, listenerOn } from '@runback/dev/server/apiClient';
import { createAppPage } from './appPage';
import { createSampleWorld } from './samples';
import { type TestAlbum, through, type World, type WorldOptions } from './world';

export { expect };

interface Fixtures {
  /** Override with `test.use` to pass other services to the server. */
  worldOptions: WorldOptions;
  world: World;
  /** Starts the app at `path` on a new phone. The test fails if the app logs an error. */
  openApp: (user: Listener | null, path?: string, apiUrl?: string) => Promise<Page>;
}

/** Chromium logs these itself for 4xx responses and for requests made while offline. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

export const test = baseTest.extend<Fixtures>({
  worldOptions: [{}, { option: true }],

  async world({ worldOptions }, provide) {
    const world = await createSampleWorld(worldOptions);
    await provide(world);
    await world.close();
  },

  async openApp({ browser, world }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provide(async (user, path = '/', apiUrl = world.url) => {
      const page = await createAppPage(browser, { webAppUrl: String(process.env.WEB_APP_URL), apiUrl, user });
      page.on('pageerror', (error) => {
        errors.push(String(error.stack));
        // Closing the page fails the pending action at once instead of at its timeout.
        void page.close();
      });
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      pages.push(page);
      await page.goto(path);
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});

/** Opens a session for one of the accounts in dev/samples/listeners.ts. */
export async function getSampleUser(world: World, handle: string): Promise<Listener> {
  return through(world, await listenerOn(world, handle));
}

export async function getSampleAlbum(world: World, title: string): Promise<TestAlbum> {
  const [album] = await world.query<TestAlbum>(
    `select id, title, array(select id from tracks where album_id = albums.id order by disc, position) as "trackIds"
      from albums where title = $1`,
    title,
  );
  if (!album) throw new Error(`No sample album has the title "${title}"`);
  return album;
}
