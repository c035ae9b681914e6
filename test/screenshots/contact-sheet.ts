import type { Page } from '@playwright/test';
import sharp from 'sharp';

const GAP_PX = 12;
const VARIANTS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 360, height: 640, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;
const LAYOUT_DELAY_MS = 300;

/** Saves one PNG of the current screen at both phone sizes and in both themes. */
export async function saveContactSheet(page: Page, outputPath: string) {
  const originalViewport = page.viewportSize()!;
  const tiles = [];
  let left = 0;
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    tiles.push({ input: await page.screenshot({ animations: 'disabled' }), left, top: 0 });
    left += width + GAP_PX;
  }
  await page.setViewportSize(originalViewport);

  const height = Math.max(...VARIANTS.map((variant) => variant.height));
  await sharp({ create: { width: left - GAP_PX, height, channels: 3, background: 'grey' } })
    .composite(tiles)
    .toFile(outputPath);
}
