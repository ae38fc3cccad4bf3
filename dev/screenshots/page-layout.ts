import type { Page } from 'playwright-core';

import { getRows } from '../preview/page-actions';

/** A change of the safe area reaches the app through a CSS transition of 50 ms. */
const FRAMES_PER_ATTEMPT = 7;
const MAX_ATTEMPT_COUNT = 100;
const SCROLL_STEP_PIXELS = 400;

/** Animations and list layouts write inline styles, so they also count as changes of the markup. */
function isMarkupStable(page: Page): Promise<boolean> {
  return page.evaluate(async (frameCount) => {
    const initialMarkup = document.body.innerHTML;
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    return document.body.innerHTML === initialMarkup;
  }, FRAMES_PER_ATTEMPT);
}

/** Repeats `updatePage` until the markup stays unchanged after it. */
export async function waitForStableLayout(page: Page, updatePage?: () => Promise<void>): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    await updatePage?.();
    if (await isMarkupStable(page)) return;
  }
  throw new Error(`waitForStableLayout: the markup changed in each of ${MAX_ATTEMPT_COUNT} attempts`);
}

export function scrollContent(page: Page, position: 'start' | 'end'): Promise<void> {
  return page.locator('div').evaluateAll((elements, isEnd) => {
    const scrollViews = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
    for (const scrollView of scrollViews) scrollView.scrollTop = isEnd ? scrollView.scrollHeight : 0;
  }, position === 'end');
}

/** Opens the first row of `getRows`. A list mounts only the rows near the viewport, so this scrolls until it has one. */
export async function openRow(page: Page, labelPart: string): Promise<void> {
  const row = getRows(page, labelPart).first();
  await waitForStableLayout(page, () => scrollContent(page, 'start'));
  await page.locator('body').hover();

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    if (await row.isVisible()) return row.click();
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await waitForStableLayout(page);
  }
  throw new Error(`openRow: no row has "${labelPart}" in its label`);
}
