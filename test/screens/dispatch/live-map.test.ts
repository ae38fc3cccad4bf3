import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { standInViews } from '../../../dev/stand-ins/views';
import { pressButton } from '../../support/screens';
import { buildAssignedJourney, findHeading, launchDispatch } from './dispatch-fixtures';

function buildPosition(ageMs = 0) {
  const identity = { id: 'trip', journey_id: 'trip', driver_id: 'daniel' };
  return { ...identity, lat: 51.5, lng: -0.14, accuracy_m: 5, recorded_at: Date.now() - ageMs };
}

async function openLiveMap(data) {
  const journeys = [buildAssignedJourney({ id: 'trip', status: 'en_route_pickup' })];
  const { server } = await launchDispatch({ journeys, ...data });
  await pressButton('Live map');
  return server;
}

test('a position appears on the open map with the driver’s name, the stage and its age', async () => {
  const server = await openLiveMap();
  await screen.findByText('No position yet');

  server.setDocuments({ livePositions: [buildPosition()] });

  expect(await screen.findByLabelText('Daniel Mensah: En route · Updated just now')).toBeOnTheScreen();
});

test('a completed trip leaves the map', async () => {
  const server = await openLiveMap({ livePositions: [buildPosition()] });
  await screen.findByLabelText(/^Daniel Mensah: /);

  server.updateDocument('journeys/trip', { status: 'completed' });

  await findHeading('No trips in progress');
  expect(screen.queryByLabelText(/^Daniel Mensah: /)).toBeNull();
});

test('a build with no map lists the trip with the age of its position', async () => {
  await openLiveMap({
    livePositions: [buildPosition(70 * MINUTE_MS)],
    adapters: { views: { ...standInViews, LiveMap: null } },
  });

  expect(await screen.findByLabelText(/^Daniel Mensah, En route, Updated 1 h 10 min ago/)).toBeOnTheScreen();
});
