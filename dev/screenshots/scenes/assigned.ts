import { REASSIGN_CONFIRMATION } from '@landau/domain';

import { getButton, openTab, pressButton, waitForText } from '../../preview/page-actions';
import { advanceTrip, createAssignment } from '../../seed/journey-actions';
import { ROUTES } from '../../seed/routes';
import { acknowledgeNotices } from '../../seed/user-client';
import { openRow } from '../page-layout';
import type { SceneContext } from '../scene-capture';

export async function captureAssigned({ page, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Assigned');
  await waitForText(page, 'changes from dispatch');
  await captureScene('assigned');

  await pressButton(page, /changes from dispatch/);
  await captureScene('changes');
  await pressButton(page, 'Back');

  await openRow(page, 'Canary Wharf to Gatwick North Terminal');
  await captureScene('journey-changed');
  await pressButton(page, 'Back');

  await openRow(page, 'Eaton Square to City Airport');
  await pressButton(page, 'Name sign');
  await captureScene('name-sign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Completed');
  await waitForText(page, 'Paddington Station');
  await captureScene('completed');

  await openRow(page, "14 St John's Wood Rd to The Shard");
  await captureScene('journey-cancelled');
  await pressButton(page, 'Back');
}

export async function captureDisruptedDay({ page, driver, captureScene }: SceneContext): Promise<void> {
  await openTab(page, 'Assigned');
  await waitForText(page, 'no longer yours');
  await captureScene('assigned-removed-and-cancelled');

  await acknowledgeNotices(driver);
  await getButton(page, /from dispatch/).waitFor({ state: 'hidden' });
  await captureScene('assigned-running-and-late');
  await captureScene('assigned-conflict-and-request', { scrollPosition: 'end' });

  await openRow(page, 'Heathrow Terminal 5 to 12 Brook Street');
  await captureScene('journey-reassignment-requested');
  await pressButton(page, 'Back');

  await openRow(page, 'Paddington Station to Canary Wharf');
  await captureScene('journey-started-on-another-phone');
  await pressButton(page, /^Message/);
  await waitForText(page, 'Praed Street exit');
  await captureScene('messages');
}

export async function captureNotices(context: SceneContext): Promise<void> {
  const { page, owner, driver, getTimeFromNow, captureScene } = context;
  await openTab(page, 'Assigned');
  const booking = { ...ROUTES.claridgesToHeathrow, pickup_time: getTimeFromNow(40), passenger_name: 'Nadia Karim' };
  const assignment = await createAssignment(context, booking);
  const { version } = await owner.callFunction('updateJourney', {
    ...assignment,
    journey_fields: { dest_address: ROUTES.canaryWharfToGatwick.dest_address, fare_minor: 15_000, passengers: 3 },
  });
  await waitForText(page, '£95.00');
  await captureScene('assigned-new-and-edited');

  const journey = { ...assignment, version };
  await acknowledgeNotices(driver);
  await driver.callFunction('requestReassignment', { journey_id: journey.journey_id, reason: 'Gatwick is too far.' });
  await owner.callFunction('reassignJourney', { ...journey, driver_id: driver.userId });
  const trip = await advanceTrip(driver, journey, 'en_route_pickup');
  await owner.callFunction('reassignJourney', {
    ...trip,
    driver_id: driver.userId,
    confirmation: REASSIGN_CONFIRMATION,
  });
  await waitForText(page, 'Trip stopped');
  await captureScene('assigned-request-declined-and-trip-stopped');
}
