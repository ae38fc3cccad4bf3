import type { BuildOptions } from 'esbuild';

import manifest from './package.json';

/** Bundles everything except the dependencies in package.json, which Cloud Functions installs itself. */
export function getBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  };
}
