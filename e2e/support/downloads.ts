import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses `button`, and returns the file that the browser then downloads. */
export async function downloadWithButton(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
