import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

/** The axe rules that also hold on a phone. The others are about HTML documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs axe in the page itself, without opening a second page for each audit.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();

  return Promise.all(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(async ({ target, any }) => {
        const text = await page.locator(String(target)).first().textContent();
        return `${id}: "${text?.slice(0, 60)}": ${any[0]?.message}`;
      })
    )
  );
}

/** Lists the controls that have no role or are smaller than `MIN_TARGET_SIZE`. */
function findControlViolations(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetHeight > 0 && !control.closest('[aria-hidden="true"]'))
        .flatMap((control) => {
          const { offsetWidth: width, offsetHeight: height } = control;
          const name = control.ariaLabel ?? control.innerText.slice(0, 60);
          return [
            control.matches('div:not([role])') && `role: "${name}" has none`,
            Math.min(width, height) < minSize && `target-size: "${name}" is ${width}×${height}`,
          ].filter((violation) => violation !== false);
        }),
    MIN_TARGET_SIZE
  );
}

/** Audits the names, roles, target sizes and text contrast of the current screen. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findControlViolations(page)), ...(await findAxeViolations(page))];
}
