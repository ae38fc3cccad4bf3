import { readdir, rm } from 'node:fs/promises';

import { withAdminApp } from '../backend/admin-app';
import { startMetro } from '../backend/metro';
import { checkPortFree } from '../backend/prerequisites';
import { startBackend } from '../backend/start-backend';
import { runCommand } from '../commands/run-command';
import { launchBrowser, openPreview } from '../preview/preview-browser';
import { seedDatabase } from '../seed/seed-database';
import { getMorningTimeZone } from './morning-time-zone';
import { composeOverview } from './overview';
import { OUTPUT_DIRECTORY } from './scene-capture';
import { captureSceneGroup, SCENE_GROUPS } from './scene-groups';

async function captureScreenshots(): Promise<void> {
  const metro = await startMetro();
  const browser = await launchBrowser();
  try {
    // A seeded offer expires within minutes, so Metro builds the bundle first.
    await (await openPreview(browser)).close();

    await withAdminApp(async (adminApp) => {
      const timeZone = getMorningTimeZone(Date.now());
      await seedDatabase(adminApp, timeZone);
      for (const group of SCENE_GROUPS) await captureSceneGroup(group, { adminApp, browser, timeZone });
    });
    await composeOverview(browser);
  } finally {
    await Promise.all([browser.close(), metro.stop()]);
  }
}

runCommand(async () => {
  await checkPortFree('metro');
  console.log('Starting the emulators and Metro...');
  const backend = await startBackend();
  try {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    await captureScreenshots();
  } finally {
    await backend.stop();
  }
  console.log(`Wrote ${(await readdir(OUTPUT_DIRECTORY)).length} files to ${OUTPUT_DIRECTORY}`);
});
