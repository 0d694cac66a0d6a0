/** Runs the page that a phone loads in its WebView, driven by the phone's own client. */
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { decodeVideoFrames, getColorFraction, readPixels, readVideoMetadata } from '../harness/sharedFiles';

// Playwright compiles the app's files as CommonJS, and Node.js cannot import their exports by name.
const requireModule = createRequire(import.meta.url);
const { createEncoderPageClient } = requireModule('../../app/device/share/encoderPageClient.ts');
const { buildEncoderPage } = requireModule('../../app/scripts/buildEncoderPage.js');

const PAGE_URL = 'https://localhost/';
const FORMAT = { width: 1080, height: 1920, frameRate: 30, frameCount: 15, bitrate: 6_000_000 };
const BLUE = '#3050C0';
const ORANGE = '#E08030';

/** Returns the client, and a function that returns the bytes written so far. */
async function openEncoderPage(page) {
  const file = Buffer.alloc(1024 * 1024);
  let fileSize = 0;
  const client = createEncoderPageClient({
    runScript: (script) => page.evaluate(script),
    writeChunk({ position, data }) {
      file.set(data, position);
      fileSize = Math.max(fileSize, position + data.length);
    },
  });

  await page.exposeFunction('postToApp', client.handleMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => void postToApp(data) }');
  await page.route('**/*', (route) => route.abort());
  await page.route(PAGE_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: buildEncoderPage() }),
  );
  await Promise.all([client.waitUntilReady(), page.goto(PAGE_URL)]);
  return { client, readFile: () => file.subarray(0, fileSize) };
}

async function createJpeg(color: string, height: number): Promise<string> {
  const image = sharp({ create: { width: FORMAT.width, height, channels: 3, background: color } });
  return (await image.jpeg().toBuffer()).toString('base64');
}

test.describe("the phone's encoder page @share", () => {
  test('encodes a frame and a strip over it into an H.264 MP4, with no network', async ({ page }) => {
    const { client, readFile } = await openEncoderPage(page);
    const updates = [
      { jpegBase64: await createJpeg(BLUE, 1920), top: 0, frameCount: 9 },
      { jpegBase64: await createJpeg(ORANGE, 960), top: 960, frameCount: 6 },
    ];

    await client.sendRequest({ type: 'start', format: FORMAT });
    for (const update of updates) await client.sendRequest({ type: 'addFrames', update });
    await client.sendRequest({ type: 'finish' });

    expect(await readVideoMetadata(readFile())).toEqual({
      codec: 'avc',
      width: 1080,
      height: 1920,
      frameRate: 30,
      frameCount: 15,
      durationSeconds: 0.5,
    });
    const [firstFrame, lastFrame] = await decodeVideoFrames(page, readFile(), [0.1, 0.45]);
    const upperHalf = { left: 0, top: 0, width: 1080, height: 960 };
    expect(getColorFraction(await readPixels(firstFrame), BLUE)).toBe(1);
    expect(getColorFraction(await readPixels(lastFrame, upperHalf), BLUE)).toBe(1);
    expect(getColorFraction(await readPixels(lastFrame, { ...upperHalf, top: 960 }), ORANGE)).toBe(1);
  });

  test('reports "unsupported" without WebCodecs', async ({ page }) => {
    await page.addInitScript('delete window.VideoEncoder');
    const { client } = await openEncoderPage(page);

    await expect(client.sendRequest({ type: 'start', format: FORMAT })).rejects.toMatchObject({
      code: 'unsupported',
    });
  });

  test('reports "encoding" when isConfigSupported throws', async ({ page }) => {
    await page.addInitScript('VideoEncoder.isConfigSupported = () => { throw new TypeError() }');
    const { client } = await openEncoderPage(page);
    await client.sendRequest({ type: 'start', format: FORMAT });
    const update = { jpegBase64: await createJpeg(BLUE, 1920), top: 0, frameCount: 1 };

    await expect(client.sendRequest({ type: 'addFrames', update })).rejects.toMatchObject({
      code: 'encoding',
    });
  });
});
