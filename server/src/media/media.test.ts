import { makeBeat } from '@runback/dev/samples/previews';
import { test } from '@runback/test/serverTest';
import { uploadFile } from '@runback/test/uploadFile';
import sharp from 'sharp';
import { expect } from 'vitest';

const photo = () =>
  sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'Somebody' } })
    .jpeg()
    .toBuffer();

test('an image is stored by its content, without its metadata, and served as immutable', async ({
  world,
}) => {
  const me = await world.listener();
  const { url } = await uploadFile(world, me, await photo());
  expect((await uploadFile(world, me, await photo())).url).toBe(url);
  const response = await fetch(url);
  expect(response.headers.get('cache-control')).toContain('immutable');
  const { width, exif, format } = await sharp(await response.arrayBuffer()).metadata();
  expect({ width, exif, format }).toEqual({ width: 1200, exif: undefined, format: 'jpeg' });
});

test('audio is served in ranges', async ({ world }) => {
  const { url } = await uploadFile(world, await world.listener(), makeBeat(0), 'audio/wav');
  const response = await fetch(url, { headers: { range: 'bytes=0-3' } });
  expect([response.status, await response.text()]).toEqual([206, 'RIFF']);
});

test('a file that is too large, damaged or not what it claims is refused', async ({ world }) => {
  const me = await world.listener();
  expect(await uploadFile(world, me, '<svg onload="alert(1)"/>')).toMatchObject({
    status: 400,
    error: { code: 'bad_media' },
  });
  expect(await uploadFile(world, me, (await photo()).subarray(0, 900))).toMatchObject({
    status: 400,
    error: { code: 'bad_media' },
  });
  expect(await uploadFile(world, me, Buffer.alloc(10 * 1024 * 1024 + 1))).toMatchObject({
    status: 413,
    error: { code: 'too_large' },
  });
});

test('a file of another kind than its declared type is refused', async ({ world }) => {
  const me = await world.listener();
  expect((await uploadFile(world, me, makeBeat(0), 'image/png')).error.message).toBe(
    'That file is not a JPEG, PNG or WebP image.',
  );
  expect((await uploadFile(world, me, await photo(), 'audio/mpeg')).error.message).toBe(
    'That file is not MP3, M4A, AAC or WAV audio.',
  );
});

test('a file with an audio signature but no audio is refused', async ({ world }) => {
  const bytes = Buffer.concat([makeBeat(0).subarray(0, 12), Buffer.from('not audio'.repeat(50))]);
  expect((await uploadFile(world, await world.listener(), bytes, 'audio/wav')).error.message).toBe(
    'That audio file is damaged or empty.',
  );
});
