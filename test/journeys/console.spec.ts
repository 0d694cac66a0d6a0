import { getAlbum } from '@runback/core/api/catalogue';
import { getDiscover } from '@runback/core/api/discover';
import { drawCover } from '@runback/dev/samples/covers';
import { makeBeat } from '@runback/dev/samples/previews';
import { findButton } from '../harness/appPage';
import { getSampleAlbum } from '../harness/browserTest';
import { expect, selectAlbum } from '../harness/console';
import { test } from '../harness/consoleWithSource';
import { rate } from '../harness/world';

async function signIn(page, world, email) {
  await page.getByLabel('E-mail').fill(email);
  await findButton(page, 'Send code').click();
  await findButton(page, 'Sign in').waitFor();
  await page.getByLabel('Code').fill(await world.mailbox.codeFor(email));
  await findButton(page, 'Sign in').click();
}

async function saveForm(page) {
  await findButton(page, 'Save').click();
  await page.getByRole('table').waitFor();
}

test.describe("the editors' console @console", () => {
  test('a mailed code admits an editor and not a listener', async ({ world, openConsole }) => {
    const page = await openConsole('/', { isSignedIn: false });
    await signIn(page, world, 'lowpass@runback.test');
    await expect(page.getByText("This account isn't an editor")).toBeVisible();

    await findButton(page, 'Ask for a new code').click();
    await signIn(page, world, 'editor@runback.test');
    await expect(page.getByRole('row', { name: 'Amen Corner' })).toBeVisible();
  });

  test('a later page of the album list opens from its address', async ({ openConsole }) => {
    const page = await openConsole('/albums?page=3');
    await expect(page.getByRole('row', { name: 'X-Ray Vision' })).toBeVisible();
  });

  test('an import shows its counts and errors', async ({ world, openConsole }) => {
    await world.jobs.start();
    const page = await openConsole('/imports');
    await findButton(page, 'Run the import').click();
    await page.getByRole('row', { name: 'Editor Done 1' }).click();
    await expect(page.getByRole('list', { name: 'Errors' })).toContainText('not a usable release');
  });

  test("a new artist's era enters the vault with its cover and a preview", async ({ world, openConsole }) => {
    const page = await openConsole('/artists/create');
    await page.getByLabel('Name').fill('Wax Poet');
    await saveForm(page);

    await page.getByRole('menuitem', { name: 'Vault' }).click();
    await page.getByRole('row', { name: 'The Shoebox Sessions' }).waitFor();
    await page.getByRole('link', { name: 'Create' }).click();
    await page.getByLabel('Title', { exact: true }).fill('The Basement Era');
    await page.getByRole('combobox', { name: 'Artists' }).fill('wax');
    await page.getByRole('option', { name: 'Wax Poet' }).click();

    const coverFile = { name: 'cover.png', mimeType: 'image/png' };
    await page.getByLabel('cover file').setInputFiles({ ...coverFile, buffer: Buffer.from('text') });
    await expect(page.getByText('That file is not a JPEG, PNG or WebP image.')).toBeVisible();
    await page.getByLabel('cover file').setInputFiles({ ...coverFile, buffer: await drawCover(1) });
    await findButton(page, 'Add').click();
    await page.getByLabel('Track title').fill('First Take');
    await page.getByLabel('Seconds').fill('95');
    await page
      .getByLabel('preview file')
      .setInputFiles({ name: 'take.wav', mimeType: 'audio/wav', buffer: makeBeat(0) });
    await findButton(page, 'Replace preview').waitFor();
    await saveForm(page);

    const member = await world.listener({ isPro: true });
    expect(
      await member.call(getAlbum, { params: await getSampleAlbum(world, 'The Basement Era') }),
    ).toMatchObject({
      status: 'vault',
      artistCredit: 'Wax Poet',
      coverUrl: expect.stringMatching(/^\/media\//),
      tracks: [
        { title: 'First Take', disc: 1, durationMs: 95_000, previewUrl: expect.stringMatching(/\.wav$/) },
      ],
    });
  });

  test('scores stay on their songs when tracks are moved, removed and added', async ({
    world,
    openConsole,
  }) => {
    const user = await world.listener();
    const album = await world.album({ tracks: ['A', 'B', 'C'] });
    await rate(user, album, [1, 5, 9]);

    const page = await openConsole(`/albums/${album.id}`);
    await findButton(page, 'Move down').click();
    await page.getByRole('button', { name: 'Remove', exact: true }).last().click();
    await findButton(page, 'Add').click();
    await expect(page.getByLabel('Track title').nth(2)).toHaveValue('');
    await page.getByLabel('Track title').nth(2).fill('New');
    await saveForm(page);

    expect((await user.call(getAlbum, { params: album })).tracks).toMatchObject([
      { title: 'B', average: 5 },
      { title: 'A', average: 1 },
      { title: 'New', average: null, durationMs: null },
    ]);
  });

  test('the pick of the week reaches Discover', async ({ world, openConsole }) => {
    const page = await openConsole('/weekly-albums/create');
    await page.getByLabel('Week', { exact: true }).fill('2027-03-03');
    await selectAlbum(page, 'Kiln');
    await saveForm(page);
    expect((await (await world.listener()).call(getDiscover, {})).albumOfTheWeek.title).toBe('Kiln');
  });

  test('an album that is switched off leaves Coming soon', async ({ world, openConsole }) => {
    const page = await openConsole('/coming-soon');
    const listedSwitch = page.getByRole('switch', { name: 'Show Errata on Discover' });
    await listedSwitch.click();
    await expect(listedSwitch).not.toBeChecked();
    const { comingSoon } = await (await world.listener()).call(getDiscover, {});
    expect(comingSoon.map(({ title }) => title)).toEqual(['Escape Velocity', 'Perennial']);
  });
});
