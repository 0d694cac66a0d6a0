import sharp from 'sharp';
import { findButton, tapButton } from '../harness/appPage';
import { expect, test } from '../harness/browserTest';

test('a photo is resized and stripped of metadata before it is uploaded as the avatar @profile', async ({
  world,
  openApp,
}) => {
  const photo = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'orange' } })
    .withExif({ IFD0: { Artist: 'Somebody' } })
    .jpeg()
    .toBuffer();
  const page = await openApp(await world.listener(), '/profile');
  const fileChooser = page.waitForEvent('filechooser');
  const uploadRequest = page.waitForRequest('**/me/avatar');

  await tapButton(page, 'Add a profile photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo });

  const upload = Buffer.from((await uploadRequest).postDataJSON().image, 'base64');
  const { width, height, exif } = await sharp(upload).metadata();
  expect({ width, height, exif }).toEqual({ width: 512, height: 512, exif: undefined });
  await expect(findButton(page, 'Change profile photo')).toBeVisible();
  await expect(page.locator('img[src*="/media/avatar-"]')).toHaveJSProperty('naturalWidth', 512);
});
