import path from 'node:path';

import type { Page } from 'playwright-core';

import { ROOT_DIRECTORY } from '../backend/paths';
import type { SeedContext } from '../seed/journey-actions';
import { scrollContent, waitForStableLayout } from './page-layout';
import { emulateDevice, scaleText, VARIANTS, type Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** Hides the browser's focus ring, and the overlays of a development bundle. */
const PAGE_STYLE = '* { outline: none !important } #error-toast, .__expo_fast_refresh { display: none !important }';

interface SceneOptions {
  scrollPosition?: 'start' | 'end';
  /** By default, the capture waits until an open toast has closed. */
  hasToast?: boolean;
}

/** Writes one screenshot of the page for each of `VARIANTS`. Rejects if the page has had an uncaught error. */
type CaptureScene = (sceneName: string, options?: SceneOptions) => Promise<void>;

/** `driver` is a second client of the user whom the scenes show. */
export interface SceneContext extends SeedContext {
  page: Page;
  captureScene: CaptureScene;
}

export function getScreenshotPath(sceneName: string, variantName: Variant['name']): string {
  return path.join(OUTPUT_DIRECTORY, `${sceneName}.${variantName}.png`);
}

export async function createSceneCapture(page: Page): Promise<CaptureScene> {
  const cdpSession = await page.context().newCDPSession(page);
  const toast = page.getByTestId('toastAnimatedContainer').getByRole('button');
  await page.addStyleTag({ content: PAGE_STYLE });

  return async (sceneName, { scrollPosition = 'start', hasToast = false } = {}) => {
    await toast.waitFor({ state: hasToast ? 'visible' : 'hidden' });
    for (const variant of VARIANTS) {
      await emulateDevice(page, cdpSession, variant);
      // Scaling moves the end of the content, and scrolling mounts rows whose text is not scaled yet.
      await waitForStableLayout(page, async () => {
        await scaleText(page, variant.fontScale);
        await scrollContent(page, scrollPosition);
      });
      await page.screenshot({ path: getScreenshotPath(sceneName, variant.name) });
    }

    const pageErrors = await page.pageErrors();
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, `Uncaught page error in scene ${sceneName}`);
    console.log(`Captured ${sceneName}`);
  };
}
