import { dragSlider, findSlider, scoreTracks } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { test as baseTest, expect, getSampleAlbum } from '../harness/browserTest';
import { getSliderPoint, startSliderDrag, startTouch } from '../harness/touch';

const GOLD = 'rgb(255, 200, 61)';

/** `page` shows the Rate screen of an unrated double album with 24 tracks, three of them skits. */
const test = baseTest.extend({
  async page({ world, openApp }, provide) {
    const album = await getSampleAlbum(world, 'Day Shift / Night Shift');
    await provide(await openApp(await world.listener(), `/albums/${album.id}/rate`));
  },
});

async function typeScore(page, text) {
  await tapButton(page, /^Type a score/);
  await page.getByRole('textbox', { name: 'Score' }).fill(text);
  await tapButton(page, 'Set score');
}

test.describe('the Rate screen @rating', () => {
  test('the mean follows the finger and turns gold at 9.5', async ({ page }) => {
    await dragSlider(findSlider(page, 0), 9);
    await startSliderDrag(findSlider(page, 2), 10);

    await expect(page.getByTestId('live-mean')).toHaveValue('9.5');
    await expect(page.getByTestId('live-mean')).toHaveCSS('color', GOLD);
  });

  test('a swipe that starts on a slider scrolls and scores nothing', async ({ page }) => {
    const start = await getSliderPoint(findSlider(page, 3), 5);
    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x + 60, y: start.y - 350 }, 12);
    await touch.release();

    await expect(findText(page, 'Disc 1')).not.toBeInViewport();
    await expect(findText(page, /0.scored · 24.left/)).toBeVisible();
  });

  test('the steppers move the score by 0.1', async ({ page }) => {
    await scoreTracks(page, [8]);
    for (const name of [/^Raise/, /^Raise/, /^Raise/, /^Lower/]) await tapButton(page, name);

    await expect(findSlider(page, 0)).toHaveAttribute('aria-valuetext', '8.2');
  });

  test('a typed decimal comma is accepted', async ({ page }) => {
    await typeScore(page, '8,5');

    await expect(findSlider(page, 0)).toHaveAttribute('aria-valuetext', '8.5');
  });

  test('a typed score above 10 shows an error', async ({ page }) => {
    await typeScore(page, '10.1');

    await expect(findText(page, /^Enter 0 to 10/)).toBeVisible();
  });

  test('turning N/A off restores the earlier score', async ({ page }) => {
    await scoreTracks(page, [6.4]);
    await page.getByRole('checkbox').first().tap();
    await expect(page.getByTestId('live-mean')).toHaveValue('–');
    await page.getByRole('checkbox').first().tap();

    await expect(page.getByTestId('live-mean')).toHaveValue('6.4');
  });

  test('one Undo reverts marking all the suggested skits', async ({ page }) => {
    await tapButton(page, 'Mark N/A');
    await expect(findText(page, /3.N\/A · 21.left/)).toBeVisible();
    await tapButton(page, 'Undo');

    await expect(findText(page, /0.scored · 24.left/)).toBeVisible();
  });

  test('Save with untouched tracks offers to mark the rest N/A', async ({ page }) => {
    await scoreTracks(page, [0]);
    await tapButton(page, 'Save rating');
    await tapButton(page, /^Mark the rest N\/A/);

    await expect(findText(page, /^1.scored · 23.N\/A$/)).toBeVisible();
  });

  test('"Go to the first" scrolls back to the first untouched track', async ({ page }) => {
    await findSlider(page, 12).scrollIntoViewIfNeeded();
    await tapButton(page, 'Save rating');
    await tapButton(page, 'Go to the first');

    await expect(findSlider(page, 0)).toBeInViewport();
  });

  test('a preview plays in the mini player', async ({ page }) => {
    await tapButton(page, /^Play a preview/);

    await expect(findText(page, 'Preview · 0:02')).toBeVisible();
  });

  test('starting a second preview stops the first', async ({ page }) => {
    await tapButton(page, /^Play a preview/);
    await findButton(page, 'Pause').waitFor();
    await tapButton(page, /^Play a preview/);

    await expect(page.getByRole('button', { name: /^Pause the preview/ })).toHaveCount(1);
    await expect(page.locator('video')).toHaveCount(1);
  });
});
