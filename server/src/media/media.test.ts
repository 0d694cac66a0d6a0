import { makeBeat } from '@runback/dev/samples/previews';
import { test } from '@runback/test/serverTest';
import sharp from 'sharp';
import { expect } from 'vitest';

const photo = () =>
  sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'Somebody' } })
    .jpeg()
    .toBuffer();

async function upload(world, { token }, bytes) {
  const body = new FormData();
  body.set('file', new Blob([bytes], { type: 'image/png' }), '../cover.png');
  const response = await fetch(`${world.url}/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}` },
  });
  return { status: response.status, ...(await response.json()) };
}

test('an image is stored by its content, without its metadata, and served as immutable', async ({
  world,
}) => {
  const me = await world.listener();
  const { url } = await upload(world, me, await photo());
  expect((await upload(world, me, await photo())).url).toBe(url);
  const response = await fetch(url);
  expect(response.headers.get('cache-control')).toContain('immutable');
  const { width, exif, format } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, exif, format }).toEqual({ width: 1200, exif: undefined, format: 'jpeg' });
});

test('audio is served in ranges', async ({ world }) => {
  const { url } = await upload(world, await world.listener(), makeBeat(0));
  const response = await fetch(url, { headers: { range: 'bytes=0-3' } });
  expect([response.status, await response.text()]).toEqual([206, 'RIFF']);
});

test('a file that is too large, damaged or not what it claims is refused', async ({ world }) => {
  const me = await world.listener();
  expect(await upload(world, me, '<svg onload="alert(1)"/>')).toMatchObject({
    status: 400,
    error: { code: 'bad_media' },
  });
  expect(await upload(world, me, (await photo()).subarray(0, 900))).toMatchObject({
    status: 400,
    error: { code: 'bad_media' },
  });
  expect(await upload(world, me, Buffer.alloc(10 * 1024 * 1024 + 1))).toMatchObject({
    status: 413,
    error: { code: 'too_large' },
  });
});
