import { getStageIndex, isActiveStatus } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocationService } from '../../../dev/stand-ins/location';
import { getRuntime, launchSignedIn, openRow, openTab, pressButton, pressControl } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readJourney,
  waitUntil,
} from '../../support/backend';

export const STATEMENTS = ['I am rested', 'I am not impaired by alcohol or drugs', 'I am fit to drive'];

/** About 33 m, so that each fix passes the sampling rule. */
const LATITUDE_STEP = 0.0003;
let emittedFixCount = 0;

export async function openJourney(listName = 'Assigned', rowPattern = undefined) {
  await openTab(listName);
  await openRow(rowPattern);
  await screen.findByRole('heading', { name: 'Journey' });
}

export function waitForUpdateScope(phone, expectedScope) {
  return waitFor(() => expect(phone.location.getUpdateScope()).toBe(expectedScope));
}

/** Creates a driver with one journey at `status`, and opens its detail on the driver's phone. */
export async function launchOnJourney({ status = 'assigned', fields, permission } = {}) {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const { id } = await createAcceptedJourney(owner, driver, fields);
  const journey = await advanceJourney(driver, id, status);
  const phone = await launchSignedIn(driver, { location: createFakeLocationService(permission) });
  if (isActiveStatus(status)) await getRuntime(phone).trip.trackJourney(id);
  await openJourney(status === 'completed' ? 'Completed' : 'Assigned');
  if (isActiveStatus(status) && !permission) await waitForUpdateScope(phone, 'background');

  /** Calls a dispatch function on the journey's current version. */
  async function callAsOwner(name, request) {
    return owner.call(name, { journey_id: id, version: (await readJourney(id)).version, ...request });
  }

  return { owner, driver, journey, phone, callAsOwner };
}

export async function submitDeclaration() {
  for (const statement of STATEMENTS) await pressControl('checkbox', statement);
  await pressButton('Submit');
}

export async function startTrip(phone) {
  await pressButton('Start trip');
  await submitDeclaration();
  await waitUntil(() => phone.location.getUpdateScope());
}

export async function completeTrip() {
  for (const label of ['Arrived at pickup', 'Passenger on board', 'Complete']) await pressButton(label);
  await screen.findByText('Journey completed');
}

/** Emits fixes one at a time, and resolves to their latitudes. */
export async function emitFixes(phone, fixCount) {
  const latitudes = [];
  for (let index = 0; index < fixCount; index += 1) {
    const lat = 51 + LATITUDE_STEP * emittedFixCount++;
    const deviceTimeMs = phone.device.getTime();
    await phone.location.emitFixes([{ lat, lng: -0.15, accuracyMeters: 5, speedMps: 12, deviceTimeMs }]);
    while (phone.device.getTime() === deviceTimeMs) await new Promise((resolve) => setTimeout(resolve));
    latitudes.push(lat);
  }
  return latitudes;
}

export async function readPoints(journeyId) {
  const points = await queryDocuments('locationPoints', { journey_id: journeyId });
  return points.sort((first, second) => first.recorded_at - second.recorded_at);
}

export function waitForPointLatitudes(journeyId, expectedLatitudes) {
  return waitFor(async () => expect((await readPoints(journeyId)).map(({ lat }) => lat)).toEqual(expectedLatitudes));
}

/** Resolves to the status events that follow the assignment, oldest first. */
export async function readTripEvents(journeyId) {
  const events = await queryDocuments('statusEvents', { journey_id: journeyId });
  return events
    .filter((event) => getStageIndex(event.to_status) > 0)
    .sort((first, second) => first.version - second.version);
}

export function waitForServerStatus(journeyId, expectedStatus) {
  return waitUntil(async () => (await readJourney(journeyId)).status === expectedStatus);
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
