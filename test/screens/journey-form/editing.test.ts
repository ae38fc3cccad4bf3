import { act, screen } from '@testing-library/react-native';

import {
  buildJourney,
  createRefusal,
  getOperatorTime,
  pressButton,
  pressControl,
  typeText,
} from '../../support/screens';
import { fillForm } from './form-actions';
import { captureRequest, launchOnEditForm, saveChanges } from './form-fixtures';

describe('the map position', () => {
  test('is cleared by a changed address, and the form says so', async () => {
    const { server } = await launchOnEditForm();

    await fillForm({ 'Pickup address': 'Gatwick' });

    expect(screen.getByText('Map position cleared, because the address changed')).toBeOnTheScreen();
    expect(await saveChanges(server)).toEqual({ pickup_address: 'Gatwick', pickup_lat: null, pickup_lng: null });
  });

  test('can be kept with a corrected address', async () => {
    const { server } = await launchOnEditForm({ pickup_lat: 51.51, pickup_lng: -0.12 });
    await fillForm({ 'Pickup address': 'Savoy Hotel' });

    await pressButton('Keep position, pickup');

    expect(await saveChanges(server)).toEqual({ pickup_address: 'Savoy Hotel', pickup_lat: 51.51, pickup_lng: -0.12 });
  });

  test('is removed by Clear', async () => {
    const { server, journey } = await launchOnEditForm();

    await pressButton('Clear, destination');

    expect(await saveChanges(server)).toEqual({ dest_address: journey.dest_address, dest_lat: null, dest_lng: null });
  });
});

describe('a concurrent change', () => {
  async function saveNotesAfterChange(changedFields) {
    const { server, journey } = await launchOnEditForm();
    await fillForm({ Notes: 'Child seat' });
    act(() => server.updateDocument(`journeys/${journey.id}`, { ...changedFields, version: 3 }));
    server.callables.updateJourney.mockRejectedValueOnce(createRefusal('version_conflict'));
    await pressButton('Save changes');
    await screen.findByRole('heading', { name: 'This journey has changed' });
    return server;
  }

  test("is shown, and only the owner's fields are then sent on its version", async () => {
    const server = await saveNotesAfterChange({ fare_minor: 14_000 });
    await screen.findByText('£140.00 (was £125.00)');

    const { version, journey_fields } = await captureRequest(server.callables.updateJourney, 'Save my changes');

    expect({ version, journey_fields }).toEqual({ version: 3, journey_fields: { notes: 'Child seat' } });
  });

  test('that removed the driver reads "Unassigned"', async () => {
    await saveNotesAfterChange({ status: 'offered', driver_id: null });

    expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
    expect(screen.queryByText('Offered')).toBeNull();
  });

  test('of the pickup time is in the toast of the save', async () => {
    await saveNotesAfterChange({ pickup_time: getOperatorTime(0, '16:40') });

    await pressButton('Save my changes');

    expect(await screen.findByLabelText(/^Changes saved.*16:40/)).toBeOnTheScreen();
  });
});

test("a duration that conflicts with the driver's next journey is saved after confirmation", async () => {
  const { server, journey } = await launchOnEditForm();
  const nextJourney = buildJourney({ driver_id: journey.driver_id, pickup_time: getOperatorTime(0, '13:25') });
  act(() => server.setDocuments({ journeys: [nextJourney] }));
  server.callables.updateJourney.mockRejectedValueOnce(
    createRefusal('schedule_conflict', { journey_ids: [nextJourney.id] }),
  );
  await fillForm({ 'Duration in minutes': '170' });
  await saveChanges(server);
  await screen.findByRole('heading', { name: /Priya Nair could be late/ });

  expect(await captureRequest(server.callables.updateJourney, 'Save anyway')).toMatchObject({
    journey_fields: { duration_minutes: 170 },
    confirmed_conflict_ids: [nextJourney.id],
  });
});

test('a journey cancelled meanwhile cannot be saved, and the input stays', async () => {
  const { server, journey } = await launchOnEditForm();
  await fillForm({ Notes: 'Child seat' });

  act(() => server.updateDocument(`journeys/${journey.id}`, { status: 'cancelled', version: 3 }));

  await screen.findByText(/so it can’t be edited/);
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Child seat');
});

describe('a running trip', () => {
  test('whose pickup moves by three weeks is saved and then reassigned on its new version', async () => {
    const { server, journey } = await launchOnEditForm({ status: 'en_route_pickup' });
    server.callables.reassignJourney.mockResolvedValue({ version: 4 });
    await screen.findByText('This trip is running');
    await fillForm({ 'Pickup date': '2027-01-29' });

    const update = await captureRequest(server.callables.updateJourney, 'Save and reassign');
    await pressControl('radio', /Priya Nair/);
    await pressButton('Continue');
    await typeText(/REASSIGN/, 'REASSIGN');
    const reassignment = await captureRequest(server.callables.reassignJourney, 'Confirm');

    expect(update.journey_fields).toEqual({ pickup_time: getOperatorTime(21, '10:25') });
    expect(reassignment).toMatchObject({ driver_id: journey.driver_id, version: journey.version + 1 });
  });

  test('with a reassignment request is not said to stop when its driver is kept', async () => {
    await launchOnEditForm({
      status: 'en_route_pickup',
      reassignment_request: { reason: 'Flat tyre', requested_at: 0 },
    });

    expect(await screen.findByText(/^A new pickup time won’t stop it/)).not.toHaveTextContent(/same driver/);
  });

  test('is mentioned from its start until the passenger is on board', async () => {
    const { server, journey } = await launchOnEditForm();
    const setStatus = (status) =>
      act(async () => {
        server.updateDocument(`journeys/${journey.id}`, { status });
        await jest.advanceTimersByTimeAsync(0);
      });
    const mentions = [];

    for (const status of ['assigned', 'en_route_pickup', 'arrived_pickup', 'on_board']) {
      await setStatus(status);
      mentions.push(screen.queryByText('This trip is running') !== null);
    }

    expect(mentions).toEqual([false, true, true, false]);
  });
});
