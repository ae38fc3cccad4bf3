import type { App } from 'firebase-admin/app';
import type { Browser } from 'playwright-core';

import { openPreview, signIn } from '../preview/preview-browser';
import { TEST_LOGINS, type TestLogin } from '../seed/logins';
import { createPickupTimes } from '../seed/pickup-times';
import { withUserClient } from '../seed/user-client';
import { createSceneCapture, type SceneContext } from './scene-capture';
import { captureAssigned, captureDisruptedDay, captureNotices } from './scenes/assigned';
import { captureAssigning, captureDispatch, captureReassigning } from './scenes/dispatch';
import { captureDrivers } from './scenes/drivers';
import { captureEarnings } from './scenes/earnings';
import { captureEmptyLists } from './scenes/empty-lists';
import { captureJourneyForm } from './scenes/journey-form';
import { captureLongestText } from './scenes/longest-text';
import { captureOfferOutcomes, captureOffers } from './scenes/offers';
import { captureSettings } from './scenes/settings';
import { captureSignIn } from './scenes/sign-in';
import { captureOfflineTrip, captureTrip } from './scenes/trip';

/** Scenes that share one page. Each function continues from the screen on which the previous one ended. */
interface SceneGroup {
  login: TestLogin;
  isSignedOut?: boolean;
  captureFunctions: ((context: SceneContext) => Promise<void>)[];
}

interface CaptureEnvironment {
  adminApp: App;
  browser: Browser;
  timeZone: string;
}

/** The first group shows an offer that expires within minutes. Those that add journeys follow the owner's. */
export const SCENE_GROUPS: SceneGroup[] = [
  {
    login: TEST_LOGINS.driver,
    captureFunctions: [captureOffers, captureAssigned, captureEarnings, captureSettings, captureTrip],
  },
  {
    login: TEST_LOGINS.owner,
    captureFunctions: [captureDispatch, captureJourneyForm, captureAssigning, captureReassigning, captureDrivers],
  },
  { login: TEST_LOGINS.driver2, captureFunctions: [captureDisruptedDay] },
  { login: TEST_LOGINS.driver3, captureFunctions: [captureLongestText] },
  {
    login: TEST_LOGINS.driver4,
    captureFunctions: [captureEmptyLists, captureOfflineTrip, captureNotices, captureOfferOutcomes],
  },
  { login: TEST_LOGINS.unauthorised, isSignedOut: true, captureFunctions: [captureSignIn] },
];

export async function captureSceneGroup(
  { login, isSignedOut, captureFunctions }: SceneGroup,
  { adminApp, browser, timeZone }: CaptureEnvironment,
): Promise<void> {
  const page = await openPreview(browser, { timezoneId: timeZone, deviceScaleFactor: 2 });
  const captureScene = await createSceneCapture(page);
  if (!isSignedOut) await signIn(page, login.email);

  await withUserClient(adminApp, TEST_LOGINS.owner, (owner) =>
    withUserClient(adminApp, login, async (driver) => {
      const context = { ...createPickupTimes(Date.now(), timeZone), owner, driver, page, captureScene };
      for (const captureScenes of captureFunctions) await captureScenes(context);
    }),
  );
  await page.close();
}
