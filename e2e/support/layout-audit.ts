import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from this module. */
function collectLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
  const faults = new Set<string>();

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    element.getBoundingClientRect().width > 0 &&
    !element.closest('[aria-hidden="true"]');

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function getTextRectangles(node: Text, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function checkText(node: Text, element: HTMLElement) {
    const text = node.data.trim();
    if (element.scrollWidth > element.clientWidth + TOLERANCE && element.clientWidth > 0) {
      faults.add(`clipped: ${text}`);
    }
    const container = element.closest(`${CONTROL_SELECTOR}, .border`) ?? document.body;
    const bounds = container.getBoundingClientRect();
    const maxRight = isInHorizontalScroller(element)
      ? bounds.right
      : Math.min(bounds.right, innerWidth);
    // Spaces are left out, because one at the end of a line may hang outside its box.
    const glyphRectangles = [...node.data.matchAll(/\S+/g)].flatMap((run) =>
      getTextRectangles(node, run.index, run.index + run[0].length)
    );
    for (const { left, right } of glyphRectangles) {
      if (left < bounds.left - TOLERANCE || right > maxRight + TOLERANCE)
        faults.add(`overflow: ${text}`);
    }
    for (const word of node.data.matchAll(/[\p{L}\p{M}]+/gu)) {
      const rectangles = getTextRectangles(node, word.index, word.index + word[0].length);
      if (new Set(rectangles.map(({ top }) => Math.round(top))).size > 1) {
        faults.add(`broken word: ${word[0]}`);
      }
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (node.data.trim() && node.parentElement && isShown(node.parentElement))
      checkText(node, node.parentElement);
  }

  for (const control of document.querySelectorAll(CONTROL_SELECTOR)) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < MIN_TARGET_SIZE - 0.5) {
      const name = control.getAttribute('aria-label') ?? control.textContent;
      faults.add(`small target: ${name} is ${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  return [...faults];
}

/** Overflowing or clipped text, words broken across lines and targets under 48 dp. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(collectLayoutFaults);
}
