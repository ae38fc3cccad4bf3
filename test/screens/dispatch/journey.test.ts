import { screen } from '@testing-library/react-native';

import { buildNotice, createRefusal, openRow, pressButton, USER_ID } from '../../support/screens';
import {
  buildAssignedJourney,
  buildDraft,
  buildJourneyOffer,
  buildOfferedJourney,
  confirmSheet,
  findHeading,
  launchDispatch,
  launchOnJourney,
  REASSIGNMENT_REQUEST,
  flushUpdates,
} from './dispatch-fixtures';

test('the owner sees the passenger’s full name, phone and sign name', async () => {
  const journey = buildDraft({ sign_name: 'Okafor Holdings' });

  await launchOnJourney(journey, { journeyContacts: [{ id: journey.id, passenger_phone: '+442079460018' }] });

  for (const text of ['Amara Okafor', '+442079460018', 'Okafor Holdings']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the owner sees the passenger’s messages', async () => {
  const journey = buildDraft();
  const message = {
    journey_id: journey.id,
    driver_id: null,
    sender: 'passenger',
    body: 'Two cases',
    sent_at: Date.now(),
  };

  await launchOnJourney(journey, { messages: [{ id: 'message', ...message }] });

  expect(await screen.findByText('Two cases')).toBeOnTheScreen();
});

test('a reassignment request shows with its reason', async () => {
  await launchOnJourney(buildAssignedJourney({ reassignment_request: REASSIGNMENT_REQUEST }));

  expect(screen.getByText('Flat tyre')).toBeOnTheScreen();
  expect(screen.getByText('Driver asked to be taken off')).toBeOnTheScreen();
});

test.each([
  [null, 'the assignment'],
  ['request_declined', 'that it stays theirs'],
])('a notice with the cause %s names its driver until they acknowledge it', async (cause, subject) => {
  const journey = buildAssignedJourney();
  const notice = buildNotice(journey, { driver_id: 'daniel', notice_type: 'assigned', cause });
  const { server } = await launchOnJourney(journey, { changeNotices: [notice] });
  await screen.findByText(`Daniel Mensah hasn’t acknowledged ${subject}`);

  server.updateDocument(`changeNotices/${notice.id}`, { acknowledged_at: Date.now() });
  await flushUpdates();

  expect(screen.queryByText(/hasn’t acknowledged/)).toBeNull();
});

describe('cancelling', () => {
  test('a journey is cancelled after confirmation', async () => {
    const { server } = await launchOnJourney(buildAssignedJourney({ id: 'journey' }));
    server.callables.cancelJourney.mockResolvedValue({ version: 3 });

    await pressButton('Cancel journey');
    await pressButton('Yes, cancel it');

    await screen.findByLabelText('Journey cancelled. Today, 10:25 · The Savoy');
    expect(server.callables.cancelJourney.mock.calls).toEqual([[{ journey_id: 'journey', version: 2 }]]);
  });

  test.each([
    ['on_board', 'daniel', 'The passenger is on board'],
    ['en_route_pickup', 'daniel', 'This trip has started'],
    ['assigned', 'daniel', 'Daniel Mensah will be told in the app. This can’t be undone.'],
    ['assigned', 'former', 'Martin Doyle has no access, so won’t be told. This can’t be undone.'],
    ['assigned', USER_ID, 'This can’t be undone.'],
    ['offered', null, 'Any open offers will be withdrawn. This can’t be undone.'],
  ])('at %s with the driver %s, the sheet says "%s"', async (status, driver_id, expected) => {
    await launchOnJourney(buildAssignedJourney({ status, driver_id }));

    await pressButton('Cancel journey');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a trip that has moved on since the sheet opened is refused by the version that the owner saw', async () => {
    const { server } = await launchOnJourney(buildAssignedJourney({ id: 'journey', status: 'en_route_pickup' }));
    server.callables.cancelJourney.mockRejectedValue(createRefusal('version_conflict'));
    await pressButton('Cancel journey');
    server.updateDocument('journeys/journey', { status: 'on_board', version: 4 });
    await flushUpdates();

    await pressButton('Yes, cancel it');

    expect(await screen.findByText(/the journey had just changed/)).toBeOnTheScreen();
    expect(server.callables.cancelJourney.mock.calls).toMatchObject([[{ version: 2 }]]);
  });
});

test('deleting a draft closes its screen', async () => {
  const { server } = await launchOnJourney(buildDraft());
  server.callables.deleteJourney.mockImplementation(({ journey_id }) =>
    server.deleteDocument(`journeys/${journey_id}`),
  );

  await pressButton('Delete draft');
  await pressButton('Yes, delete it');

  await screen.findByText('Draft deleted');
  expect(await findHeading('Jobs')).toBeOnTheScreen();
});

test('only a draft can be deleted', async () => {
  await launchOnJourney(buildAssignedJourney());

  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});

test('the owner moves a started trip to its next stage', async () => {
  const { server } = await launchOnJourney(buildAssignedJourney({ status: 'en_route_pickup' }));
  server.callables.changeStage.mockResolvedValue({ version: 3 });

  await pressButton('Mark Arrived');
  await confirmSheet('Move this trip to Arrived?', 'Confirm');

  await screen.findByText('Trip updated');
  expect(server.callables.changeStage.mock.calls).toMatchObject([[{ to_status: 'arrived_pickup', version: 2 }]]);
});

describe('offline', () => {
  test('every action is disabled, with the reason', async () => {
    const phone = await launchOnJourney(buildDraft());

    phone.setAirplaneMode(true);

    expect(await screen.findByText('You need a connection to do this')).toBeOnTheScreen();
    for (const name of ['Edit', 'Offer', 'Assign', 'Cancel journey', 'Delete draft']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('an offered journey opens with the offers that the list had', async () => {
    const journey = buildOfferedJourney();
    const phone = await launchDispatch({ journeys: [journey], offers: [buildJourneyOffer(journey)] });
    phone.setAirplaneMode(true);

    await openRow();

    expect(await screen.findByRole('button', { name: 'Withdraw the offer to Daniel Mensah' })).toBeDisabled();
    expect(screen.getByText('Offered')).toBeOnTheScreen();
  });
});
