import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './chromium';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const ANIMATION_TIMEOUT_MS = 450;

/**
 * Saves `.local/screens/WIDTH/NAME.png` for the smallest and the largest phone, and fails the test on a
 * serious axe-core violation. `height` replaces both heights, to capture a long screen whole.
 */
export async function captureScreen(page: Page, name: string, height?: number): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `.local/screens/${viewport.width}/${name}.png` });
  }

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
}
