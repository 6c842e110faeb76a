import type { Page } from '@playwright/test';

/** Runs in the page. Names each text on the top layer that no scrolling can bring into full view. */
function cutTexts(): string[] {
  const SLACK = 1.5;
  const SMALLEST_WINDOW = 48;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', size: innerWidth },
    { start: 'top', end: 'bottom', overflow: 'overflowY', size: innerHeight },
  ] as const;
  const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const cut: string[] = [];

  while (walker.nextNode()) {
    const text = walker.currentNode;
    const owner = text.parentElement!;
    // Tabs that are not in front stay in the page.
    if (!text.textContent?.trim() || !owner.checkVisibility()) continue;
    if (owner.closest('[aria-hidden=true]')?.querySelector('[role=main]')) continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    range.setEnd(text, text.textContent.trimEnd().length);

    for (const { start, end, overflow, size } of AXES) {
      let box = range.getBoundingClientRect();
      let fits = true;
      for (let frame: Element | null = owner; frame && fits; frame = frame.parentElement) {
        const style = getComputedStyle(frame);
        const edges = frame.getBoundingClientRect();
        if (/auto|scroll/.test(style[overflow])) {
          fits = edges[end] - edges[start] >= SMALLEST_WINDOW;
          box = edges;
        } else if (style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none') {
          // An ellipsis is meant, as at the start of a long path.
          box = edges;
        } else if (style[overflow] !== 'visible' || frame.matches('[role=button], [role=radio]')) {
          fits = box[start] >= edges[start] - SLACK && box[end] <= edges[end] + SLACK;
        }
      }
      if (!fits || box[start] < -SLACK || box[end] > size + SLACK)
        cut.push(`${start}–${end}: ${text.textContent}`);
    }
  }
  return cut;
}

export async function findCutText(page: Page): Promise<string[]> {
  // Layout that is measured in script settles a frame later.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  return page.evaluate(cutTexts);
}

/** Type is in rem, so this is what a browser's text size setting does. */
export function setTextSize(page: Page, percent: number): Promise<unknown> {
  return page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), percent);
}
