import type { Locator } from '@playwright/test';

/**
 * Returns a function that counts the elements in `root` that React has rendered since this call.
 * React DOM keeps each element's props on it, and every render replaces that object.
 */
export async function watchRenders(root: Locator, excludedSelector: string) {
  const counter = await root.evaluateHandle((rootElement, selector) => {
    const listProps = () =>
      [rootElement, ...rootElement.querySelectorAll('*')]
        .filter((element) => !element.closest(selector))
        .flatMap((element) => Object.entries(element))
        .filter(([key]) => key.startsWith('__reactProps'))
        .map(([, props]) => props);
    const initialProps = new Set(listProps());
    return () => listProps().filter((props) => !initialProps.has(props)).length;
  }, excludedSelector);
  return () => counter.evaluate((countRenderedElements) => countRenderedElements());
}
