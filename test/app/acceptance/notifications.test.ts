import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakePushService } from '../../../dev/stand-ins/push';
import { waitForPush } from '../../functions/support/call-fixtures';
import { findRow, launchSignedIn, openTab, pressControl } from '../../support/app';
import {
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readPushes,
  waitUntil,
} from '../../support/backend';

let owner, driver, token, phone;

const readProfile = () => readDocument(`profiles/${driver.id}`);

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  token = randomUUID();
  phone = await launchSignedIn(driver, { push: { ...createFakePushService({ token }), platform: Platform.OS } });
  await waitUntil(async () => (await readProfile()).push_token === token);
});

test('check 10: with offer notifications off, no push arrives but the offer appears in the list', async () => {
  // One request to the gateway carries the pushes of both drivers, so the other driver's push proves that it was made.
  const otherToken = randomUUID();
  const otherDriver = await createTestDriver({ push_token: otherToken, push_platform: Platform.OS });
  await openTab('Settings');
  await pressControl('switch', 'Offer notifications');
  await waitUntil(async () => (await readProfile()).notify_offers === false);
  await openTab('Jobs');

  await createOfferedJourney(owner, [driver, otherDriver], { fare_minor: 9100 });

  expect(await findRow(/£91\.00/)).toBeOnTheScreen();
  await waitForPush(otherToken, { type: 'offer' });
  expect(await readPushes(token)).toEqual([]);
});

test('check 10: with offer notifications on, a push arrives and opens its offer', async () => {
  await createOfferedJourney(owner, [driver], { notes: 'Meet at the river entrance' });

  phone.push.emitNotificationPress((await waitForPush(token, { type: 'offer' })).data);

  expect(await screen.findByText('Meet at the river entrance')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Accept/ })).toBeOnTheScreen();
});
