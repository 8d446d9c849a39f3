import { waitUntilRendered } from './scenarios';

export const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SCROLL_PAGE_COUNT = 3;

export function buildScreenshotPath(variantName, fileName) {
  return `${OUTPUT_DIRECTORY}/${variantName}/${fileName}.png`;
}

/** Runs in the page. Returns the scrollable ancestor of the viewport's centre, or null. */
function findScrollContainer() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  const isScrollable = () =>
    element.tagName === 'DIV' &&
    getComputedStyle(element).overflowY === 'auto' &&
    element.scrollHeight > element.clientHeight;
  while (element && !isScrollable()) element = element.parentElement;
  return element;
}

/** Runs in the page. Returns false if the content ends before `pageIndex`. */
function scrollToPage(container, pageIndex) {
  if (!container) return pageIndex === 0;
  container.scrollTop = pageIndex * container.clientHeight;
  return pageIndex * container.clientHeight < container.scrollHeight;
}

/** Saves the viewport, and the content below it as `fileName-2` and so on. */
export async function saveScreenshots(page, variantName, fileName) {
  const container = await page.evaluateHandle(findScrollContainer);
  for (let pageIndex = 0; pageIndex < MAX_SCROLL_PAGE_COUNT; pageIndex++) {
    if (!(await container.evaluate(scrollToPage, pageIndex))) break;
    await waitUntilRendered(page);
    const suffix = pageIndex === 0 ? '' : `-${pageIndex + 1}`;
    await page.screenshot({
      path: buildScreenshotPath(variantName, fileName + suffix),
      fullPage: true,
    });
  }
  await container.evaluate(scrollToPage, 0);
}
