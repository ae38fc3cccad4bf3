import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { isAllowed, setUpRulesEnvironment } from './rules-environment';

const { getClient, writeAsServer } = setUpRulesEnvironment();

/** As the first release stored it: it names the driver of that time, and has no `delivery_status`. */
const MESSAGE = {
  journey_id: 'journey',
  driver_id: 'driver',
  sender: 'passenger',
  body: 'Terminal 3, not 5',
  sent_at: new Date(),
};

beforeAll(() => writeAsServer('messages/message', MESSAGE));

const assignJourney = (driverId) => writeAsServer('journeys/journey', { driver_id: driverId });

async function listAllowedReads(userId) {
  const messages = collection(getClient(userId), 'messages');
  const results = {
    get: await isAllowed(getDoc(doc(messages, 'message'))),
    listByJourney: await isAllowed(getDocs(query(messages, where('journey_id', '==', 'journey'), orderBy('sent_at')))),
    listByDriver: await isAllowed(getDocs(query(messages, where('driver_id', '==', userId)))),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

test.each(['driver', 'otherDriver'])('%s reads the whole thread while the journey is theirs', async (driverId) => {
  await assignJourney(driverId);

  expect(await listAllowedReads(driverId)).toEqual(['get', 'listByJourney']);
});

test.each(['otherDriver', null])('the previous driver reads nothing once driver_id is %s', async (driverId) => {
  await assignJourney(driverId);

  expect(await listAllowedReads('driver')).toEqual([]);
});

test.each(['unauthorisedDriver', 'noProfile', null])(
  "user %s reads nothing as the journey's driver",
  async (userId) => {
    await assignJourney(userId);

    expect(await listAllowedReads(userId)).toEqual([]);
  },
);

test('an owner reads the thread of a journey with no driver', async () => {
  await assignJourney(null);

  expect(await listAllowedReads('owner')).toEqual(['get', 'listByJourney', 'listByDriver']);
});

test("the journey's driver cannot write to its thread", async () => {
  await assignJourney('driver');
  const messages = collection(getClient('driver'), 'messages');

  expect(await isAllowed(setDoc(doc(messages, 'new'), MESSAGE))).toBe(false);
  expect(await isAllowed(updateDoc(doc(messages, 'message'), { delivery_status: 'delivered' }))).toBe(false);
  expect(await isAllowed(deleteDoc(doc(messages, 'message')))).toBe(false);
});
