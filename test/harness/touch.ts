/** Touch input through the DevTools protocol. Playwright's own API has only taps. */
import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** Equals THUMB_SIZE in the app's useSliderGesture.ts. */
const THUMB_SIZE = 24;

/** Chromium treats a release in motion as a fling, and then ignores the next tap. */
const HOLD_BEFORE_RELEASE_MS = 120;

export interface Touch {
  moveTo: (target: Point, stepCount?: number) => Promise<void>;
  release: () => Promise<void>;
}

export async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveTo(target, stepCount = 6) {
      for (let step = 1; step <= stepCount; step += 1) {
        const x = position.x + ((target.x - position.x) * step) / stepCount;
        const y = position.y + ((target.y - position.y) * step) / stepCount;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
      }
      position = target;
    },
    async release() {
      await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function getSliderPoint(slider: Locator, score: number): Promise<Point> {
  await slider.scrollIntoViewIfNeeded();
  const box = await slider.boundingBox();
  if (!box) throw new Error('The slider has no bounding box');
  return { x: box.x + THUMB_SIZE / 2 + ((box.width - THUMB_SIZE) * score) / 10, y: box.y + box.height / 2 };
}

/** Drags from the far end of `slider` to `score`, and returns without releasing. */
export async function startSliderDrag(slider: Locator, score: number): Promise<Touch> {
  const touch = await startTouch(slider.page(), await getSliderPoint(slider, score < 5 ? 9 : 1));
  await touch.moveTo(await getSliderPoint(slider, score));
  return touch;
}
