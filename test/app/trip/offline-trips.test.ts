import { MINUTE_MS, SECOND_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, openTab, pressButton } from '../../support/app';
import { createAcceptedJourney, queryDocuments, waitUntil } from '../../support/backend';
import {
  completeTrip,
  emitFixes,
  launchOnJourney,
  openJourney,
  readTripEvents,
  startTrip,
  waitForPointLatitudes,
  waitForServerStatus,
  waitForTextRemoval,
} from './trip-actions';

test('the points of two minutes in airplane mode upload in order on reconnect', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  const latitudes = await emitFixes(phone, (2 * MINUTE_MS) / (2 * SECOND_MS));
  await screen.findByText('60 unsent');
  expect(phone.proxy.getRequestCount('ingestPoints')).toBe(0);

  phone.setAirplaneMode(false);

  await waitForTextRemoval(/unsent/);
  await waitForPointLatitudes(journey.id, latitudes);
  expect(phone.proxy.getRequestCount('ingestPoints')).toBe(2);
});

test('while requests hang, a stage shows at once and later arrives once', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.proxy.setMode('hang');

  await pressButton('Arrived at pickup');
  await screen.findByLabelText('Stage 3 of 5: Arrived');
  expect(screen.getByText('1 stage not sent yet')).toBeOnTheScreen();
  phone.proxy.setMode('forward');

  await waitForTextRemoval('1 stage not sent yet');
  expect(await readTripEvents(journey.id)).toMatchObject([
    { to_status: 'en_route_pickup' },
    { to_status: 'arrived_pickup' },
  ]);
});

test('a stage whose response is lost is recorded once', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'on_board' });
  const droppedResponse = phone.proxy.dropNextResponse('changeStage');

  await pressButton('Complete');
  await droppedResponse;

  await screen.findByText(/The fare is under Earnings/);
  expect(screen.queryByText('Stages not recorded')).not.toBeOnTheScreen();
  expect(await readTripEvents(journey.id)).toHaveLength(4);
});

test('a point that the server refuses does not hold back its batch', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  const futureTimeMs = phone.device.getTime() + 10 * MINUTE_MS;
  await phone.location.emitFixes([{ lat: 50, lng: 0, accuracyMeters: 5, speedMps: 0, deviceTimeMs: futureTimeMs }]);
  const latitudes = await emitFixes(phone, 3);
  await screen.findByText('4 unsent');

  phone.setAirplaneMode(false);

  await waitForTextRemoval(/unsent/);
  await waitForPointLatitudes(journey.id, latitudes);
});

test('a trip driven offline with the app killed midway arrives with the times of the taps', async () => {
  const { phone, journey } = await launchOnJourney();
  phone.setAirplaneMode(true);
  await startTrip(phone);
  const latitudes = await emitFixes(phone, 2);
  await phone.killApp();
  phone.launchApp();
  await openJourney();
  await completeTrip();
  const reconnectTimeMs = phone.services.clock.getTime();

  phone.setAirplaneMode(false);

  await waitForServerStatus(journey.id, 'completed');
  await waitForPointLatitudes(journey.id, latitudes);
  expect((await readTripEvents(journey.id)).filter((event) => event.at <= reconnectTimeMs)).toHaveLength(4);
});

test('a journey completed offline moves to Completed, marked as unsent', async () => {
  const { phone } = await launchOnJourney({ status: 'on_board' });
  phone.setAirplaneMode(true);

  await pressButton('Complete');
  await pressButton('Back');

  expect(await screen.findByText('No assigned journeys')).toBeOnTheScreen();
  await openTab('Completed');
  expect(await findRow(/Completed, 1 stage not sent yet/)).toBeOnTheScreen();
});

test('two offline trips both arrive after one tap when dispatch has edited the first', async () => {
  const { phone, owner, driver, journey, callAsOwner } = await launchOnJourney();
  const secondJourney = await createAcceptedJourney(owner, driver, { pickup_address: 'Canary Wharf' });
  await screen.findByText(/^Overlaps your/);
  phone.setAirplaneMode(true);
  await startTrip(phone);
  const firstLatitudes = await emitFixes(phone, 3);
  await completeTrip();
  await pressButton('Back');
  await openJourney();
  await startTrip(phone);
  const secondLatitudes = await emitFixes(phone, 3);
  await completeTrip();
  await pressButton('Back');
  await callAsOwner('updateJourney', { journey_fields: { notes: 'Meet at the side door' } });

  phone.setAirplaneMode(false);
  await screen.findByText('Journey was changed by dispatch');
  await pressButton('Send my stages');

  await waitForServerStatus(secondJourney.id, 'completed');
  await waitForPointLatitudes(journey.id, firstLatitudes);
  await waitForPointLatitudes(secondJourney.id, secondLatitudes);
  expect(await queryDocuments('earnings', { driver_id: driver.id })).toHaveLength(2);
});

test('the offline stages of a cancelled journey are listed with their times until dismissed', async () => {
  const { phone, callAsOwner } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  await pressButton('Arrived at pickup');
  await callAsOwner('cancelJourney');

  phone.setAirplaneMode(false);

  await screen.findByText('Stages not recorded');
  expect(screen.getByText(/^Arrived .*at \d\d:\d\d$/)).toBeOnTheScreen();
  await pressButton(/^Dismiss the unrecorded stages/);
  await waitForTextRemoval('Stages not recorded');
});

test('a conflict that pauses the stage queue in the background gives a local notification', async () => {
  const { phone, callAsOwner } = await launchOnJourney();
  phone.setAirplaneMode(true);
  await startTrip(phone);
  phone.lifecycle.setIsInForeground(false);
  await callAsOwner('updateJourney', { journey_fields: { passenger_phone: '020 7946 0019' } });

  phone.setAirplaneMode(false);

  const notification = await waitUntil(() => phone.push.getScheduledReminders()[0]);
  expect(notification.title).toBe('Journey was changed by dispatch');
});
