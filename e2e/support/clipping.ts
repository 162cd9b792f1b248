import type { Locator } from '@playwright/test';

/** Returns the part of the element's text that no `overflow` rule clips, its own or an ancestor's. */
export function readUnclippedText(locator: Locator): Promise<string> {
  return locator.evaluate((element) => {
    const clipRects: DOMRect[] = [];
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflow !== 'visible') {
        clipRects.push(parent.getBoundingClientRect());
      }
    }

    let text = '';
    const range = document.createRange();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const [index, character] of node.textContent!.split('').entries()) {
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const { right, top, bottom } = range.getBoundingClientRect();
        const centerY = (top + bottom) / 2;
        const isVisible = clipRects.every(
          (clip) => right <= clip.right + 1 && centerY < clip.bottom,
        );
        text += isVisible || character === ' ' ? character : '';
      }
    }
    return text;
  });
}
