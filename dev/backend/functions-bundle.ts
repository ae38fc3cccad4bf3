import path from 'node:path';

import { context } from 'esbuild';

import { getBuildOptions } from '../../functions/build-options';
import { ROOT_DIRECTORY } from './paths';
import type { RunningService } from './running-service';

const OUTPUT_FILE = path.join(ROOT_DIRECTORY, 'dev/functions/lib/index.js');

/** Bundles `entryPoint` now and after each edit. The Functions emulator reloads the bundle when it changes. */
export async function watchFunctionsBundle(entryPoint: string): Promise<RunningService> {
  const buildContext = await context(getBuildOptions(path.resolve(ROOT_DIRECTORY, entryPoint), OUTPUT_FILE));
  try {
    await buildContext.rebuild();
    await buildContext.watch();
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
  return { stop: () => buildContext.dispose() };
}
