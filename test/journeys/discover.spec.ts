import { findButton, findText, tapButton } from '../harness/appPage';
import { getSampleAlbum } from '../harness/browserTest';
import { expect, test } from '../harness/console';

test.describe('Discover @discover', () => {
  test('an album that an editor marks released is pushed and appears on Discover @check7', async ({
    world,
    openApp,
    openConsole,
  }) => {
    await world.jobs.start();
    const phone = await openApp(await world.listener());
    await tapButton(phone, 'Notify: Escape Velocity');
    await tapButton(phone, 'Notify me');
    await expect(findButton(phone, 'Alert on: Escape Velocity')).toBeEnabled();
    await expect(findText(phone, 'New for you')).toBeHidden();

    const editorPage = await openConsole('/coming-soon');
    await editorPage.getByRole('row', { name: 'Escape Velocity' }).getByRole('button').click();
    await findButton(editorPage.getByRole('dialog'), 'Mark released').click();

    await tapButton(phone, 'Escape Velocity by Juno Sable is out now');
    await expect(findButton(phone, 'Rate')).toBeEnabled();
    await tapButton(phone, 'Back');
    await expect(findText(phone, 'New for you')).toBeVisible();
    await expect(findButton(phone, 'Escape Velocity Juno Sable')).toBeVisible();
    await expect(findButton(phone, /: Escape Velocity$/)).toBeHidden();
  });

  test('with a refused permission the toggle promises no push, and the settings hint appears', async ({
    world,
    openApp,
  }) => {
    const { id } = await getSampleAlbum(world, 'Perennial');
    const phone = await openApp(await world.listener(), `/albums/${id}`);
    await phone.evaluate(() => localStorage.setItem('pushPermission', 'denied'));
    await tapButton(phone, 'Notify: Perennial');
    await tapButton(phone, 'Notify me');
    await expect(findButton(phone, 'Notify me')).toBeHidden();
    await expect(findText(phone, 'Notifications are off for Runback')).toBeVisible();

    await tapButton(phone, 'No push: Perennial');
    await expect(findButton(phone, 'Notify: Perennial')).toBeVisible();
    await expect(findText(phone, 'Notifications are off for Runback')).toBeHidden();
  });

  test("following an artist replaces the prompt with the artist's new album", async ({ world, openApp }) => {
    const phone = await openApp(await world.listener());
    await tapButton(phone, 'Follow artists');
    await phone.getByRole('searchbox').fill('ansel');
    await tapButton(phone, 'Follow Ansel Grey');
    await expect(findButton(phone, 'Following Ansel Grey')).toBeVisible();
    await tapButton(phone, 'Back');
    await expect(findButton(phone, 'A Long Way From Broke Ansel Grey')).toBeVisible();
    await expect(findButton(phone, 'Follow artists')).toBeHidden();
  });
});
