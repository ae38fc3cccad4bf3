import { getStageIndex, isActiveStatus } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { getRuntime, launchSignedIn, openRow, openTab } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readJourney,
  waitUntil,
} from '../../support/backend';

/** About 33 m, so that each fix passes the sampling rule. */
const LATITUDE_STEP = 0.0003;
let emittedFixCount = 0;

/** Creates a driver with one journey at `status`, and opens its detail on the driver's phone. */
export async function launchOnJourney({ status = 'assigned' } = {}) {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const { id } = await createAcceptedJourney(owner, driver);
  const journey = await advanceJourney(driver, id, status);
  const phone = await launchSignedIn(driver);
  if (isActiveStatus(status)) await getRuntime(phone).trip.trackJourney(id);
  await openTab('Assigned');
  await openRow();
  await screen.findByRole('heading', { name: 'Journey' });
  return { driver, journey, phone };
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

async function readPoints(journeyId) {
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
