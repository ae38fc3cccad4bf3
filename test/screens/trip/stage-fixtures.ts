import { isActiveStatus, isStageTransitionAllowed, SECOND_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocationService } from '../../../dev/stand-ins/location';
import {
  advanceTime,
  buildJourney,
  createRefusal,
  getRuntime,
  launchOnData,
  openRow,
  openTab,
  pressButton,
  pressControl,
} from '../../support/screens';

/** About 33 m, so that each fix passes the sampling rule. */
const LATITUDE_STEP = 0.0003;
let emittedFixCount = 0;

/** Makes the fake server apply stage changes by version, and report the trips that have ended. */
function serveTrips(server) {
  server.callables.changeStage.mockImplementation(async (request) => {
    const path = `journeys/${request.journey_id}`;
    const { status, version, driver_id } = server.getDocument(path);
    if (driver_id !== server.userId) throw createRefusal('not_assignee');
    if (version !== request.version) throw createRefusal('version_conflict', { status, version, driver_id });
    if (!isStageTransitionAllowed(status, request.to_status)) throw createRefusal('status_not_allowed');
    server.updateDocument(path, { status: request.to_status, version: version + 1 });
    return { version: version + 1 };
  });
  server.callables.ingestPoints.mockImplementation(async ({ points }) => ({
    ended_journey_ids: points
      .map((point) => point.journey_id)
      .filter((id) => !isActiveStatus(server.getDocument(`journeys/${id}`).status)),
  }));
}

export async function openJourney(rowPattern) {
  await openTab('Assigned');
  await openRow(rowPattern);
  await screen.findByRole('heading', { name: 'Journey' });
}

/** Opens the detail of a journey at `status`. `updateJourney` changes that journey as dispatch does. */
export async function launchOnJourney({ status = 'assigned', fields, permission, isTracked = true } = {}) {
  const journey = buildJourney({ status, ...fields });
  const location = createFakeLocationService(permission);
  const phone = await launchOnData({ journeys: [journey], adapters: { location } });
  serveTrips(phone.server);
  if (isActiveStatus(status) && isTracked) await getRuntime(phone).trip.trackJourney(journey.id);
  await openJourney();

  const path = `journeys/${journey.id}`;
  const getJourney = () => phone.server.getDocument(path);
  const updateJourney = (changes) =>
    phone.server.updateDocument(path, { ...changes, version: getJourney().version + 1 });
  return { phone, getJourney, updateJourney };
}

export async function startTrip() {
  await pressButton('Start trip');
  for (const statement of [/rested/, /not impaired/, /fit to drive/]) await pressControl('checkbox', statement);
  await pressButton('Submit');
}

export async function completeTrip() {
  for (const label of ['Arrived at pickup', 'Passenger on board', 'Complete']) await pressButton(label);
  await screen.findByText('Journey completed');
}

/** Emits a fix each second, and resolves to their latitudes. */
export async function emitFixes(phone, fixCount) {
  const latitudes = Array.from({ length: fixCount }, () => 51 + LATITUDE_STEP * emittedFixCount++);
  for (const lat of latitudes) {
    void phone.location.emitFixes([{ lat, lng: -0.15, accuracyMeters: 5, speedMps: 33, deviceTimeMs: Date.now() }]);
    await advanceTime(SECOND_MS);
  }
  return latitudes;
}

export function getSentStages({ server }) {
  return server.callables.changeStage.mock.calls.map(([request]) => request.to_status);
}

export function getSentLatitudes({ server }) {
  return server.callables.ingestPoints.mock.calls.flatMap(([{ points }]) => points.map((point) => point.lat));
}

export function waitForUpdateScope(phone, expectedScope) {
  return waitFor(() => expect(phone.location.getUpdateScope()).toBe(expectedScope));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
