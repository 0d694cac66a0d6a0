/** Reads back the videos and images that the app hands to the share sheet. */
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp, { type Region } from 'sharp';
import { findButton } from './appPage';

/** Without a GPU or a hardware encoder, a render takes several times as long as the video. */
export const RENDER_TIMEOUT_MS = 240_000;

/** Two colours match when no channel differs by more than this, which allows for lossy compression. */
const CHANNEL_TOLERANCE = 24;

/** Taps the button once it appears. In the browser, the share sheet is a download. */
export async function receiveSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  const button = findButton(page, buttonName);
  await button.waitFor({ timeout: RENDER_TIMEOUT_MS });
  const [download] = await Promise.all([page.waitForEvent('download'), button.tap()]);
  return readFile(await download.path());
}

export async function readVideoMetadata(file: Buffer) {
  const input = new Input({ source: new BufferSource(file), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('The file has no video track');
  const { packetCount, averagePacketRate } = await track.computePacketStats();
  return {
    codec: await track.getCodec(),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    frameCount: packetCount,
    frameRate: Math.round(averagePacketRate),
    durationSeconds: await track.computeDuration(),
  };
}

/** Plays `file` in a video element of `page`, and returns the frame at each of `times`, in seconds, as a PNG. */
export async function decodeVideoFrames(page: Page, file: Buffer, times: number[]): Promise<Buffer[]> {
  const dataUrls = await page.evaluate(
    async ({ base64, seekTimes }) => {
      const video = document.createElement('video');
      video.src = `data:video/mp4;base64,${base64}`;
      await new Promise((resolve, reject) =>
        Object.assign(video, { onloadeddata: resolve, onerror: reject }),
      );
      const canvas = Object.assign(document.createElement('canvas'), {
        width: video.videoWidth,
        height: video.videoHeight,
      });

      const frames = [];
      for (const time of seekTimes) {
        video.currentTime = time;
        await new Promise((resolve) => (video.onseeked = resolve));
        canvas.getContext('2d')?.drawImage(video, 0, 0);
        frames.push(canvas.toDataURL());
      }
      return frames;
    },
    { base64: file.toString('base64'), seekTimes: times },
  );
  return dataUrls.map((url) => Buffer.from(url.slice(url.indexOf(',') + 1), 'base64'));
}

/** Returns the RGB bytes of `region`, or of the whole image, reduced to 64×64. */
export function readPixels(image: Buffer, region?: Region): Promise<Buffer> {
  const source = region ? sharp(image).extract(region) : sharp(image);
  return source.resize(64, 64, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** Returns the mean absolute difference of two results of `readPixels`, from 0 to 255. */
export function getPixelDifference(first: Buffer, second: Buffer): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second.readUInt8(index)), 0) / first.length
  );
}

/** Returns the fraction of `pixels` that match `color`, which is written as #RRGGBB. */
export function getColorFraction(pixels: Buffer, color: string): number {
  const channels = Buffer.from(color.slice(1), 'hex');
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += channels.length) {
    if (
      channels.every(
        (value, index) => Math.abs(value - pixels.readUInt8(offset + index)) <= CHANNEL_TOLERANCE,
      )
    )
      matchCount += 1;
  }
  return (matchCount * channels.length) / pixels.length;
}
