import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { getScreenshotPath, OUTPUT_DIRECTORY } from './scene-capture';
import { STANDARD_PHONE } from './variants';

const SCREENSHOT_PATHS = [
  getScreenshotPath('offers', '390-dark'),
  getScreenshotPath('offer-conflict', '390-light'),
  getScreenshotPath('assigned', '390-light'),
  getScreenshotPath('changes', '390-dark'),
  getScreenshotPath('journey-arrived', '390-light'),
];

// The grey border separates a phone from both a light and a dark page.
const OVERVIEW_STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 16px; width: max-content }
  img { width: ${STANDARD_PHONE.viewport.width}px; border: 1px solid #8a8a8a; border-radius: 40px }
`;

/** Writes overview.png, the source of docs/screens.png. */
export async function composeOverview(browser: Browser): Promise<void> {
  const images = SCREENSHOT_PATHS.map(
    (filePath) => `<img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>${OVERVIEW_STYLE}</style><main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, 'overview.png'), omitBackground: true });
  await page.close();
}
