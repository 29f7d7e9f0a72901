import type { Page } from '@playwright/test';

/** Makes every worded text on the page `ratio` times as long. Resolves a function that undoes it. */
export async function lengthenText(page: Page, ratio: number) {
  const changes = await page.evaluateHandle((extraRatio) => {
    const originals = new Map<Text, string>();
    const walker = document.createTreeWalker(
      document.querySelector('#root')!,
      NodeFilter.SHOW_TEXT
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      // Tab labels share one line, and the language tests check their real translations.
      if (!/\p{L}{3}/u.test(node.data) || node.parentElement?.closest('[role="tab"]')) continue;
      originals.set(node, node.data);
      node.data += ` ${node.data.slice(0, Math.ceil(node.length * extraRatio))}`;
    }
    return originals;
  }, ratio - 1);
  return () =>
    changes.evaluate((originals) => originals.forEach((text, node) => (node.data = text)));
}
