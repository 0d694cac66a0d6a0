import { getAlbum } from '@runback/core/api/catalogue';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, test } from '../harness/browserTest';
import { startTouch } from '../harness/touch';

/** Longer than the activation delay and the activation animation of react-native-sortables together. */
const DRAG_ACTIVATION_MS = 800;

async function dragAlbumOnto(page, album, target) {
  // react-native-sortables ignores touches until it has measured the rows and positioned them absolutely.
  const handle = page.locator('[style*="position: absolute"]').getByTestId(`drag-handle-${album.id}`);
  await handle.tap({ trial: true });
  const [handleBox, targetBox] = [await handle.boundingBox(), await target.boundingBox()];
  const x = handleBox.x + handleBox.width / 2;
  const touch = await startTouch(page, { x, y: handleBox.y + handleBox.height / 2 });
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await touch.moveTo({ x, y: targetBox.y }, 15);
  await touch.release();
}

test.describe('lists @lists', () => {
  test("an artist's tier list is made, reordered and seen by someone else", async ({ world, openApp }) => {
    const owner = await world.listener();
    await world.album({ title: 'Debut', artists: ['Mara Quill'], date: '2015' });
    await world.album({ title: 'Sequel', artists: ['Mara Quill'], date: '2018' });
    const comeback = await world.album({ title: 'Comeback', artists: ['Mara Quill'], date: '2024' });
    const { artists } = await owner.call(getAlbum, { params: comeback });
    const page = await openApp(owner, `/artists/${artists[0].id}`);

    await test.step('the menu puts albums in tiers', async () => {
      await tapButton(page, 'Tier list');
      await tapButton(page, 'Debut, Not ranked yet');
      await tapButton(page, 'Move to S tier');
      await tapButton(page, 'Sequel, Not ranked yet');
      await tapButton(page, 'Move to C tier');
      await findButton(page, 'Sequel, C tier, Number 1').waitFor();
      await tapButton(page, 'Save list');
    });

    await test.step('a drag moves an album across tiers', async () => {
      await tapButton(page, 'Edit list');
      await dragAlbumOnto(page, comeback, findButton(page, 'Debut, S tier, Number 1'));
      await expect(findButton(page, 'Comeback, S tier, Number 1')).toBeVisible();
      await tapButton(page, 'Save list');
      await findButton(page, 'Edit list').waitFor();
    });

    await test.step("a visitor opens it from the owner's profile", async () => {
      const visitorPage = await openApp(await world.listener(), `/people/${owner.id}`);
      await tapButton(visitorPage, /^Mara Quill tier list/);
      const findTierAlbums = (name) => visitorPage.getByRole('group', { name }).getByRole('button');
      await expect(findTierAlbums('S tier')).toHaveText([/Comeback/, /Debut/]);
      await expect(findTierAlbums('C tier')).toHaveText([/Sequel/]);
      await expect(findButton(visitorPage, 'Edit list')).toHaveCount(0);
    });
  });

  test('a ranked list is built from search, then deleted', async ({ world, openApp }) => {
    const page = await openApp(await world.listener(), '/profile');
    await tapButton(page, 'New list');
    await tapButton(page, /^Ranked list/);
    await tapButton(page, 'Add album');
    await page.getByRole('searchbox').fill('four corners');
    await tapButton(page, /^Four Corners/);
    await tapButton(page, 'Save list');
    await expect(findText(page, 'Give the list a title')).toBeVisible();

    await page.getByRole('textbox', { name: 'Title' }).fill('Short and sweet');
    await tapButton(page, 'Save list');
    await expect(findButton(page, /^1 Four Corners/)).toBeVisible();

    await tapButton(page, 'More actions');
    await tapButton(page, 'Delete list');
    await tapButton(page, 'Delete');
    await expect(findText(page, 'Ranked lists and tier lists show up here.')).toBeVisible();
  });
});
