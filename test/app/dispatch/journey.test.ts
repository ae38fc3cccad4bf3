import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createAssignedJourney,
  createTestDriver,
  createTestJourney,
  createTestOwner,
  queryDocuments,
  readJourney,
  writeDocument,
} from '../../support/backend';
import { confirmSheet, launchOnJourney, readNextVersion } from './fixtures';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

async function createStartedTrip() {
  const { id } = await createAcceptedJourney(owner, driver);
  return advanceJourney(driver, id, 'en_route_pickup');
}

test("the owner sees the passenger's full name and phone", async () => {
  await launchOnJourney(owner, await createTestJourney(owner));

  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
  expect(await screen.findByText('+442079460018')).toBeOnTheScreen();
});

test('a reassignment request shows with its reason', async () => {
  const journey = await createAcceptedJourney(owner, driver);
  await launchOnJourney(owner, journey);

  await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });

  expect(await screen.findByText('Flat tyre')).toBeOnTheScreen();
  expect(screen.getByText('Driver asked to be taken off')).toBeOnTheScreen();
});

test('an unacknowledged notice names its driver until they acknowledge it', async () => {
  const journey = await createAssignedJourney(owner, driver);
  const [notice] = await queryDocuments('changeNotices', { journey_id: journey.id });
  await launchOnJourney(owner, journey);
  await screen.findByText(`${driver.displayName} hasn’t acknowledged the assignment`);

  await writeDocument(`changeNotices/${notice.id}`, { acknowledged_at: new Date() });

  await waitFor(() => expect(screen.queryByText(/hasn’t acknowledged/)).not.toBeOnTheScreen());
});

test('a journey is cancelled after confirmation', async () => {
  const journey = await createAcceptedJourney(owner, driver);
  await launchOnJourney(owner, journey);

  await pressButton('Cancel journey');
  await pressButton('Yes, cancel it');

  expect(await readNextVersion(journey)).toMatchObject({ status: 'cancelled' });
});

test('after a lost response the screen shows the current state', async () => {
  const phone = await launchOnJourney(owner, await createAcceptedJourney(owner, driver));
  void phone.proxy.dropNextResponse('cancelJourney');

  await pressButton('Cancel journey');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/It may have gone through/)).toBeOnTheScreen();
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('deleting a draft removes it and closes its screen', async () => {
  const journey = await createTestJourney(owner);
  await launchOnJourney(owner, journey);

  await pressButton('Delete draft');
  await pressButton('Yes, delete it');

  await screen.findByText('Draft deleted');
  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  expect(await readJourney(journey.id)).toBeNull();
});

test('only a draft can be deleted', async () => {
  await launchOnJourney(owner, await createAcceptedJourney(owner, driver));

  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});

test('the owner moves a started trip to its next stage', async () => {
  const journey = await createStartedTrip();
  await launchOnJourney(owner, journey);

  await pressButton('Mark Arrived');
  await confirmSheet('Move this trip to Arrived?', 'Confirm');

  expect(await readNextVersion(journey)).toMatchObject({ status: 'arrived_pickup' });
});

test('a cancellation is refused when the trip has moved on since the owner chose it', async () => {
  const journey = await createStartedTrip();
  await launchOnJourney(owner, journey);
  await pressButton('Cancel journey');
  await advanceJourney(driver, journey.id, 'on_board');
  await screen.findByText('On board', { includeHiddenElements: true });

  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/the journey had just changed/)).toBeOnTheScreen();
  expect(await readJourney(journey.id)).toMatchObject({ status: 'on_board' });
});

test('every action is disabled offline, with the reason', async () => {
  const phone = await launchOnJourney(owner, await createTestJourney(owner));

  phone.setAirplaneMode(true);

  expect(await screen.findByText('You need a connection to do this')).toBeOnTheScreen();
  for (const name of ['Edit', 'Offer', 'Assign', 'Cancel journey', 'Delete draft']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
