import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Time for layout, image fades and sheet resizing after the viewport or the theme changes. */
const SETTLE_MS = 350;

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
] as const;

async function applyVariant(page: Page, { colorScheme, width, height }: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_MS);
}

/** Writes `screenshots/<name>.<theme>.<width>.png` for both themes and both phone sizes. */
export async function captureScreen(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const fileName = `${name}.${variant.colorScheme}.${variant.width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
  await applyVariant(page, VARIANTS[0]);
}
