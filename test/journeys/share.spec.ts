import { getAlbum } from '@runback/core/api/catalogue';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import sharp from 'sharp';
import { scoreTracks } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, getSampleAlbum, test } from '../harness/browserTest';
import {
  decodeVideoFrames,
  getColorFraction,
  getPixelDifference,
  readPixels,
  readVideoMetadata,
  receiveSharedFile,
} from '../harness/sharedFiles';
import { startTouch } from '../harness/touch';
import { makeFriends, rate } from '../harness/world';

const SCORE_COLORS = { low: '#FF6B7A', middle: '#FF9F45', high: '#C9F53A', classic: '#FFC83D' };

const CENTERED_COVER = { left: 300, top: 360, width: 480, height: 480 };
const RUNNING_MEAN = { left: 360, top: 1100, width: 360, height: 180 };
const CURRENT_TRACK = { left: 130, top: 1326, width: 820, height: 60 };

/** A drag starts on an animation frame after the touch. */
const DRAG_ACTIVATION_MS = 400;

/** Allows for the cover's rounded corners and for lossy compression. */
const MAX_COVER_DIFFERENCE = 10;

async function getCoverDifference(world, user, album, frame) {
  const { coverUrl } = await user.call(getAlbum, { params: { id: album.id } });
  const cover = Buffer.from(await (await fetch(world.url + coverUrl)).arrayBuffer());
  return getPixelDifference(await readPixels(frame, CENTERED_COVER), await readPixels(cover));
}

async function openComposer(world, openApp, values) {
  const user = await world.listener();
  const album = await world.album({ tracks: values.length });
  await rate(user, album, values);
  const page = await openApp(user, `/albums/${album.id}/share`);
  await findButton(page, 'Make video').waitFor();
  return page;
}

test('a live-average video holds the cover and a mean that moves with each track @check6 @share', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const album = await getSampleAlbum(world, 'Four Corners');
  // The running mean is 2.0, 2.0, 5.5 and 7.0, and each of the three values has its own colour.
  await rate(user, album, [2, null, 9, 10]);
  const page = await openApp(user, `/albums/${album.id}`);

  await tapButton(page, 'Share');
  await page.getByRole('radio', { name: 'Live average' }).tap();
  await tapButton(page, 'Make video');
  const video = await receiveSharedFile(page, 'Share video');

  await test.step('the composer plays the result', async () => {
    await expect
      .poll(() => page.locator('video').evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(0);
    await tapButton(page, 'Back');
  });

  await test.step('the file is a 1080×1920 H.264 MP4 at 30 frames a second', async () => {
    expect(await readVideoMetadata(video)).toEqual({
      codec: 'avc',
      width: 1080,
      height: 1920,
      frameRate: 30,
      frameCount: 210,
      durationSeconds: 7,
    });
  });

  const frames = await decodeVideoFrames(page, video, [0.8, 1.8, 2.8, 3.8, 6.8]);
  const means = await Promise.all(frames.map((frame) => readPixels(frame, RUNNING_MEAN)));

  await test.step('every frame holds the cover', async () => {
    for (const frame of frames)
      expect(await getCoverDifference(world, user, album, frame)).toBeLessThan(MAX_COVER_DIFFERENCE);
  });

  await test.step('the mean has the colour of its value at each track', () => {
    const colorNames = Object.keys(SCORE_COLORS);
    const meanColors = means.map((pixels) =>
      colorNames.find((name) => getColorFraction(pixels, SCORE_COLORS[name]) > 0.1),
    );
    expect(meanColors).toEqual(['low', 'low', 'middle', 'high', 'high']);
  });

  await test.step('the N/A track is shown and does not move the mean', async () => {
    const tracks = await Promise.all(frames.map((frame) => readPixels(frame, CURRENT_TRACK)));
    expect(getPixelDifference(tracks[0], tracks[1])).toBeGreaterThan(3);
    expect(getPixelDifference(means[0], means[1])).toBeLessThan(2);
  });

  await test.step('the video ends on the score that the last track left', () => {
    expect(getPixelDifference(means[3], means[4])).toBeLessThan(2);
  });
});

test.describe('sharing @share', () => {
  test('a rank reveal ends on the track that the user dragged to the top', async ({ world, openApp }) => {
    const page = await openComposer(world, openApp, [10, 2]);
    await page.getByRole('radio', { name: 'Rank reveal' }).tap();
    await tapButton(page, 'Reorder tracks');
    const handle = page.getByTestId('drag-handle').nth(1);
    await handle.tap({ trial: true });
    const { x, y } = await handle.boundingBox();
    const touch = await startTouch(page, { x: x + 20, y: y + 20 });
    await page.waitForTimeout(DRAG_ACTIVATION_MS);
    await touch.moveTo({ x: x + 20, y: y - 40 }, 12);
    await touch.release();
    await expect(findButton(page, 'Move Song 2 up')).toBeDisabled();
    await tapButton(page, 'Done');

    await tapButton(page, 'Make video');
    const [lastFrame] = await decodeVideoFrames(page, await receiveSharedFile(page, 'Share video'), [5.3]);

    // The top track's card is filled with the colour of its score.
    expect(getColorFraction(await readPixels(lastFrame), SCORE_COLORS.low)).toBeGreaterThan(0.04);
  });

  test('a cancelled render can be repeated, at 720×1280 if the encoder refuses 1080×1920', async ({
    world,
    openApp,
  }) => {
    const page = await openComposer(world, openApp, [8]);
    await tapButton(page, 'Make video');
    await tapButton(page, 'Cancel');
    await page.evaluate(() => {
      VideoEncoder.isConfigSupported = async (config) => ({ config, supported: config.width <= 720 });
    });

    await tapButton(page, 'Make video');

    const video = await receiveSharedFile(page, 'Share video');
    expect(await readVideoMetadata(video)).toMatchObject({
      codec: 'avc',
      width: 720,
      height: 1280,
      frameCount: 120,
    });
  });

  test('a failed render says why and offers the image', async ({ world, openApp }) => {
    const page = await openComposer(world, openApp, [8]);
    await page.evaluate(() => Reflect.deleteProperty(window, 'VideoEncoder'));

    await tapButton(page, 'Make video');

    await expect(findText(page, "This phone can't make videos")).toBeVisible();
    const image = await receiveSharedFile(page, 'Share image instead');
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
  });

  test('Share appears after the first Save, and exports a story image', async ({ world, openApp }) => {
    const album = await world.album({ tracks: 1 });
    const page = await openApp(await world.listener(), `/albums/${album.id}`);
    await findButton(page, /^Rate/).waitFor();
    await expect(findButton(page, 'Share')).toBeHidden();
    await tapButton(page, /^Rate/);
    await scoreTracks(page, [10]);
    await tapButton(page, 'Save rating');

    await tapButton(page, 'Share');
    await page.getByRole('radio', { name: 'Story image' }).tap();

    const image = await receiveSharedFile(page, 'Share image');
    expect(getColorFraction(await readPixels(image), SCORE_COLORS.classic)).toBeGreaterThan(0);
  });

  test("a duel's result is shared as an image with the cover", async ({ world, openApp }) => {
    const [challenger, opponent] = [await world.listener(), await world.listener()];
    await makeFriends(challenger, opponent);
    const album = await getSampleAlbum(world, 'Four Corners');
    const { id } = await challenger.call(createDuel, {
      body: { opponentId: opponent.id, albumId: album.id },
    });
    await opponent.call(acceptDuel, { params: { id } });
    await rate(challenger, album, 8);
    await rate(opponent, album, 1);
    const page = await openApp(challenger, `/duels/${id}`);

    await tapButton(page, 'Share the result');

    const image = await receiveSharedFile(page, 'Share image');
    expect(await getCoverDifference(world, challenger, album, image)).toBeLessThan(MAX_COVER_DIFFERENCE);
  });
});
