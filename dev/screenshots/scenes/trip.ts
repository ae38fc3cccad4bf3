import type { Page } from 'playwright-core';

import { fillField, getButton, openTab, pressButton, setOffline, waitForText } from '../../preview/page-actions';
import { createAssignment } from '../../seed/journey-actions';
import { ROUTES } from '../../seed/routes';
import { acknowledgeNotices } from '../../seed/user-client';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';
import { captureUnsentWork } from './settings';

async function submitDeclaration(page: Page): Promise<void> {
  await getButton(page, 'Submit').waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton(page, 'Submit');
}

/** The button of the next stage is briefly disabled after each change of stage. */
function waitForEnabledButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true, disabled: false }).waitFor();
}

export async function captureTrip({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Jobs');
  await openTab(page, 'Assigned');
  await openRow(page, 'Eaton Square to City Airport');
  await captureScene('journey-assigned');
  await captureScene('journey-assigned-end', { scrollPosition: 'end' });

  await pressButton(page, 'I can’t do this one');
  await captureScene('journey-reassignment-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Start trip');
  await waitForText(page, 'Before you set off');
  await captureScene('journey-declaration');
  await submitDeclaration(page);
  await waitForEnabledButton(page, 'Call');
  await waitForEnabledButton(page, 'Arrived at pickup');
  await captureScene('journey-en-route');

  await pressButton(page, 'Navigate to pickup');
  await captureScene('journey-navigation-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Arrived at pickup');
  await waitForEnabledButton(page, 'Passenger on board');
  await captureScene('journey-arrived');

  await pressButton(page, 'I’m not at the pickup yet');
  await captureScene('journey-step-back-sheet');
  await pressButton(page, 'Stay at Arrived');

  await pressButton(page, 'Passenger on board');
  await waitForEnabledButton(page, 'Complete');
  await captureScene('journey-on-board');

  await pressButton(page, 'Complete');
  await waitForText(page, 'The fare is under Earnings');
  await captureScene('journey-completed');
}

export async function captureOfflineTrip(context: SceneContext): Promise<void> {
  const { page, owner, driver, getTimeFromNow, captureScene } = context;
  const booking = { ...ROUTES.cityAirportToShard, pickup_time: getTimeFromNow(20), passenger_name: 'Jonas Berg' };
  const journey = await createAssignment(context, booking);
  await acknowledgeNotices(driver);
  await openTab(page, 'Jobs');
  await openTab(page, 'Assigned');
  await openRow(page, 'City Airport to The Shard');
  await pressButton(page, 'Start trip');
  await submitDeclaration(page);

  await pressButton(page, 'Message');
  await waitForText(page, 'No messages yet');
  await captureScene('messages-empty');

  await setOffline(page, true);
  await fillField(page, 'Message to Jonas', 'I’m outside arrivals, in a grey BMW.');
  await pressButton(page, 'Send');
  await getButton(page, /^Retry/).waitFor();
  await captureScene('messages-unsent');
  await pressButton(page, 'Back');

  await pressButton(page, 'Arrived at pickup');
  await pressButton(page, 'Passenger on board');
  await waitForEnabledButton(page, 'Complete');
  await captureScene('journey-offline-unsent');
  await pressButton(page, 'Back');
  await captureUnsentWork(context);

  await openTab(page, 'Jobs');
  await openRow(page, 'City Airport to The Shard');
  // Of the driver's stages, only the start has reached the server.
  const startedJourney = { ...journey, version: journey.version + 1 };
  await owner.callFunction('updateJourney', { ...startedJourney, journey_fields: { passengers: 2 } });
  await setOffline(page, false);
  await waitForText(page, 'Journey was changed by dispatch');
  await captureScene('journey-dispatch-conflict');

  await pressButton(page, /^Got it/);
  await pressButton(page, 'Complete');
  await waitForText(page, 'The fare is under Earnings');
  await pressButton(page, 'Back');
}
