import path from 'node:path';

import { buildSync } from 'esbuild';

import { getBuildOptions } from './build-options';

buildSync({
  ...getBuildOptions(path.resolve('functions/src/index.ts'), path.resolve('functions/lib/index.js')),
  logLevel: 'info',
});
