import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@landau/domain';

import {
  advanceJourney,
  createAssignedJourney,
  createTestDriver,
  createTestOwner,
  runScheduledFunction,
  writeDocument,
} from '../support/backend';
import { dispatchJourney, queryPushJobs, waitForPush } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

async function createUpcomingJourney(leadMinutes, profileOverrides) {
  const token = randomUUID();
  const driver = await createTestDriver({
    push_token: token,
    push_platform: 'android',
    reminder_minutes: 30,
    ...profileOverrides,
  });
  const fields = { pickup_time: Date.now() + leadMinutes * MINUTE_MS, notes: randomUUID() };
  return { driver, token, journey: await createAssignedJourney(owner, driver, fields) };
}

async function countRemindersAfterRun(journey) {
  await runScheduledFunction('sendReminders');
  return (await queryPushJobs(journey, 'reminder')).length;
}

test('a reminder is pushed once, however often the function runs', async () => {
  const { token, journey } = await createUpcomingJourney(29);

  await runScheduledFunction('sendReminders');

  expect((await waitForPush(token, { type: 'reminder', journey_id: journey.id })).title).toBe('Pickup coming up');
  expect(await countRemindersAfterRun(journey)).toBe(1);
});

test("a reminder follows the driver's lead time", async () => {
  const { driver, journey } = await createUpcomingJourney(45);
  expect(await countRemindersAfterRun(journey)).toBe(0);

  await writeDocument(`profiles/${driver.id}`, { reminder_minutes: 60 });

  expect(await countRemindersAfterRun(journey)).toBe(1);
});

test('a moved pickup gets a new reminder', async () => {
  const { journey } = await createUpcomingJourney(20);
  await runScheduledFunction('sendReminders');

  await dispatchJourney(owner, 'updateJourney', journey, {
    journey_fields: { pickup_time: journey.pickup_time + MINUTE_MS },
  });

  expect(await countRemindersAfterRun(journey)).toBe(2);
});

test('a driver with no push token gets no reminder from the server', async () => {
  const { journey } = await createUpcomingJourney(20, { push_token: null });

  expect(await countRemindersAfterRun(journey)).toBe(0);
});

test('a journey that is past its pickup time gets no reminder', async () => {
  const { journey } = await createUpcomingJourney(-1);

  expect(await countRemindersAfterRun(journey)).toBe(0);
});

test('a trip that has started gets no reminder', async () => {
  const { driver, journey } = await createUpcomingJourney(45);
  await advanceJourney(driver, journey.id, 'en_route_pickup');

  await writeDocument(`profiles/${driver.id}`, { reminder_minutes: 60 });

  expect(await countRemindersAfterRun(journey)).toBe(0);
});
