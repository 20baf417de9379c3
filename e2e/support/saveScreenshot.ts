import { expect, test, type Page } from '@playwright/test';

const MIN_TARGET_SIZE_DP = 48;
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=slider], [role=tab]';

/** Returns a description of each visible control that has no label or too small a target. */
function findInaccessibleControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map((control) => ({
          label: control.ariaLabel ?? control.innerText,
          size: Math.min(control.offsetWidth, control.offsetHeight),
        }))
        .filter(({ label, size }) => !label || size < minSize)
        .map(({ label, size }) => `"${label}": ${size} dp`),
    MIN_TARGET_SIZE_DP,
  );
}

/** Reanimated writes styles on every frame of a transition, so 400 ms without a write ends it. */
async function waitForTransitions(page: Page) {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, 400);
        setTimeout(resolve, 3_000);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, 400);
        }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
      }),
  );
}

/** Writes screenshots/<size>/<name>.png, and checks the label and target size of each control. */
export async function saveScreenshot(page: Page, name: string) {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await waitForTransitions(page);
  await page.screenshot({ path: `screenshots/${sizeName}/${name}.png` });
  expect.soft(await findInaccessibleControls(page), name).toEqual([]);
}
