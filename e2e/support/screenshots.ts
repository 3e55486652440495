import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { TEXT_STYLES } from '../../constants/theme';
import { findAccessibilityViolations } from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Time for layout, image fades and sheet resizing after the viewport or the theme changes. */
const SETTLE_MS = 350;

const LARGE_FONT_SCALE = 1.3;

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844, isAudited: false },
  { colorScheme: 'dark', width: 390, height: 844, isAudited: true },
  { colorScheme: 'dark', width: 360, height: 640, isAudited: false },
  { colorScheme: 'light', width: 360, height: 640, isAudited: true },
] as const;

/** A CSS rule that enlarges the text whose inline `property` is `size`. Icons keep their size. */
function buildScaleRule(property: string, size: number) {
  const selector = `[style*="${property}: ${size}px"]:not([style*="ionicons"])`;
  return `${selector} { ${property}: ${size * LARGE_FONT_SCALE}px !important }`;
}

/** Stricter than a phone: the browser ignores `fontScale` and `maxFontSizeMultiplier`. */
const LARGE_TEXT_CSS = Object.values(TEXT_STYLES)
  .flatMap(({ fontSize, lineHeight }) => [
    buildScaleRule('font-size', fontSize),
    buildScaleRule('line-height', lineHeight),
  ])
  .join('\n');

async function applyVariant(page: Page, { colorScheme, width, height }: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_MS);
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

async function saveLargeTextScreenshot(page: Page, fileName: string) {
  const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await page.waitForTimeout(SETTLE_MS);
  await saveScreenshot(page, fileName);
  await styleTag.evaluate((element: Element) => element.remove());
}

/**
 * Writes `screenshots/<name>.<theme>.<width>.png` for both themes and both phone sizes, and
 * `<name>.large-text.360.png`. An accessibility violation fails the test after its last capture.
 */
export async function captureScreen(page: Page, name: string) {
  for (const variant of VARIANTS) {
    const fileName = `${name}.${variant.colorScheme}.${variant.width}`;
    await applyVariant(page, variant);
    await saveScreenshot(page, fileName);
    if (variant.isAudited) {
      expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
    }
  }
  await saveLargeTextScreenshot(page, `${name}.large-text.360`);
  await applyVariant(page, VARIANTS[0]);
}

/** Opens `screenPath` and captures it once `text` is visible. */
export async function capturePath(
  page: Page,
  screenPath: string,
  text: string | RegExp,
  name: string
) {
  await page.goto(screenPath);
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
