import { readdir } from 'node:fs/promises';
import { getMe } from '@runback/core/api/account';
import { deleteAvatar, setAvatar } from '@runback/core/api/avatar';
import { refusal, test } from '@runback/test/serverTest';
import sharp from 'sharp';
import { expect } from 'vitest';

function createPhoto(background) {
  return sharp({ create: { width: 900, height: 600, channels: 3, background } })
    .withExif({ IFD0: { Artist: 'Somebody' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

async function uploadAvatar(user, bytes) {
  return (await user.call(setAvatar, { body: { image: bytes.toString('base64') } })).avatarUrl;
}

async function listMediaPaths(world) {
  return (await readdir(world.settings.MEDIA_DIR)).map((name) => `/media/${name}`);
}

test('an avatar is served as a square JPEG without metadata', async ({ world }) => {
  const avatarUrl = await uploadAvatar(await world.listener(), await createPhoto('red'));
  const response = await fetch(world.url + avatarUrl);
  const { width, height, format, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, height, format, exif }).toEqual({
    width: 512,
    height: 512,
    format: 'jpeg',
    exif: undefined,
  });
});

test('concurrent and repeated uploads leave only the current file', async ({ world }) => {
  const user = await world.listener();
  const photos = await Promise.all(['red', 'red', 'blue', 'red'].map(createPhoto));
  await Promise.all(photos.map((photo) => uploadAvatar(user, photo)));
  expect(await listMediaPaths(world)).toEqual([(await user.call(getMe, {})).avatarUrl]);
});

test("removing an avatar keeps another user's copy of the same photo", async ({ world }) => {
  const [user, other, photo] = [await world.listener(), await world.listener(), await createPhoto('red')];
  await uploadAvatar(user, photo);
  const otherUrl = await uploadAvatar(other, photo);
  await user.call(deleteAvatar, {});
  expect((await user.call(getMe, {})).avatarUrl).toBeNull();
  expect(await listMediaPaths(world)).toEqual([otherUrl]);
});

test('an upload that is empty, damaged, not a photo or too large is rejected', async ({ world }) => {
  const user = await world.listener();
  const truncatedPhoto = (await createPhoto('red')).subarray(0, 900);
  for (const bytes of [Buffer.alloc(0), truncatedPhoto, Buffer.from('<svg width="9" height="9"/>')])
    expect(await refusal(uploadAvatar(user, bytes))).toBe('400 bad_media');
  expect(await refusal(uploadAvatar(user, Buffer.alloc(800_000)))).toBe('413 too_large');
});
