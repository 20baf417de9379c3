import type { Page } from '@playwright/test';

/**
 * Counts the commits of every React renderer on the page, Skia's included, except those that change
 * the text of `excludedSelector`. Call it before the page loads; it returns the count's getter.
 */
export async function countRenders(page: Page, { excludedSelector }: { excludedSelector: string }) {
  await page.addInitScript((selector) => {
    let renderCount = 0;
    let previousText: string | null | undefined;
    Object.assign(window, {
      getRenderCount: () => renderCount,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot() {
          const text = document.querySelector(selector)?.textContent;
          if (text === previousText) renderCount++;
          previousText = text;
        },
      },
    });
  }, excludedSelector);
  return () => page.evaluate<number>('getRenderCount()');
}
