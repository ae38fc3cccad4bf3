import { execFileSync } from 'node:child_process';

function getCacheVersion(projectId) {
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    env: { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId },
    encoding: 'utf8',
  });
}

test("a changed EXPO_PUBLIC_ variable invalidates Metro's cache", () => {
  expect(getCacheVersion('landau-staging')).not.toBe(getCacheVersion('landau-production'));
});
