import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { standInViews } from '../../../dev/stand-ins/views';
import { pressButton } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createTestDriver,
  createTestOwner,
  writeDocument,
} from '../../support/backend';
import { launchDispatch, scrollToJourney } from './fixtures';

const TRIP_ROW_LABEL = /, (Updated .*|No position yet), /;

let owner;
let driver;
let journey;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  journey = await createAcceptedJourney(owner, driver);
  await advanceJourney(driver, journey.id, 'en_route_pickup');
});

function sendPosition() {
  const point = { id: randomUUID(), journey_id: journey.id, lat: 51.5, lng: -0.14, accuracy_m: 5 };
  return driver.call('ingestPoints', { points: [{ ...point, recorded_at: Date.now() }] });
}

async function openLiveMap(adapterOverrides) {
  await launchDispatch(owner, adapterOverrides);
  await pressButton('Live map');
}

test("a position appears on the open map with the driver's name, the stage and its age", async () => {
  await openLiveMap();

  await sendPosition();

  expect(await screen.findByLabelText(`${driver.displayName}: En route · Updated just now`)).toBeOnTheScreen();
});

test('a completed trip leaves the map', async () => {
  const markerLabel = new RegExp(`^${driver.displayName}: `);
  await sendPosition();
  await openLiveMap();
  await screen.findByLabelText(markerLabel);

  await advanceJourney(driver, journey.id, 'completed');

  await waitFor(() => expect(screen.queryByLabelText(markerLabel)).not.toBeOnTheScreen());
});

test('a build with no map lists the trip with the age of its position', async () => {
  await sendPosition();
  await writeDocument(`livePositions/${journey.id}`, { recorded_at: new Date(Date.now() - 70 * MINUTE_MS) });

  await openLiveMap({ views: { ...standInViews, LiveMap: null } });

  const row = await scrollToJourney(journey, TRIP_ROW_LABEL);
  expect(row).toHaveAccessibleName(new RegExp(`^${driver.displayName}, En route, Updated 1 h ago`));
});
