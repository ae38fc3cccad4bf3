import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/stand-ins/push';
import { findRow, launchSignedIn, openTab, pressControl } from '../../support/app';
import {
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readPushes,
  waitUntil,
} from '../../support/backend';
import { waitForProfileToken } from './notification-actions';

let owner;
let driver;
let token;
let phone;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  token = randomUUID();
  phone = await launchSignedIn(driver, { push: createFakePushService({ token }) });
  await waitForProfileToken(phone, token);
});

function waitForPush(pushToken) {
  return waitUntil(async () => (await readPushes(pushToken))[0]);
}

async function disableOfferNotifications() {
  await openTab('Settings');
  await pressControl('switch', 'Offer notifications');
  await waitUntil(async () => (await readDocument(`profiles/${driver.id}`)).notify_offers === false);
  await openTab('Jobs');
}

test('with offer notifications on, an offer is pushed and its data opens that offer', async () => {
  await createOfferedJourney(owner, [driver], { notes: 'Meet at the river entrance' });

  phone.push.emitNotificationPress((await waitForPush(token)).data);

  expect(await screen.findByText('Meet at the river entrance')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('with offer notifications off, no push arrives but the offer appears in the list', async () => {
  // One request to the gateway carries the pushes of both drivers, so the other driver's push proves that it was made.
  const otherToken = randomUUID();
  const otherDriver = await createTestDriver({ push_token: otherToken, push_platform: 'ios' });
  await disableOfferNotifications();

  await createOfferedJourney(owner, [driver, otherDriver], { fare_minor: 9100 });

  expect(await findRow(/£91\.00/)).toBeOnTheScreen();
  await waitForPush(otherToken);
  expect(await readPushes(token)).toEqual([]);
});

test('with offer notifications off, an assignment is still pushed', async () => {
  await disableOfferNotifications();

  const journey = await createAssignedJourney(owner, driver);

  expect((await waitForPush(token)).data).toEqual({ type: 'journey', journey_id: journey.id });
});
