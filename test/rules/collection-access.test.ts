import { addDoc, collection, deleteDoc, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { collections } from '../../functions/src/database/collections';
import { isAllowed, setUpRulesEnvironment } from './rules-environment';

const { getClient, writeAsServer } = setUpRulesEnvironment();

/** `driverId` is the document's `driver_id`. A user without access is refused even a document that names them. */
const USERS = [
  { name: 'signed out', userId: null, driverId: null },
  { name: 'no profile', userId: 'noProfile', driverId: 'noProfile' },
  { name: 'unauthorised driver', userId: 'unauthorisedDriver', driverId: 'unauthorisedDriver' },
  { name: 'unauthorised owner', userId: 'unauthorisedOwner', driverId: 'unauthorisedOwner' },
  { name: "document's driver", userId: 'driver', driverId: 'driver' },
  { name: 'another driver', userId: 'otherDriver', driverId: 'driver' },
  { name: 'owner', userId: 'owner', driverId: 'driver' },
];

const READ = ['get', 'list'];
const DRIVER_AND_OWNER = { "document's driver": READ, owner: READ };
const OWNER_ONLY = { owner: READ };
const SERVER_ONLY = {};

/** The allowed operations by collection and user. A user's own profile and acknowledgements have their own tests. */
const ALLOWED_OPERATIONS = {
  profiles: OWNER_ONLY,
  settings: { "document's driver": ['get'], 'another driver': ['get'], owner: ['get'] },
  journeys: DRIVER_AND_OWNER,
  offers: DRIVER_AND_OWNER,
  changeNotices: DRIVER_AND_OWNER,
  fitnessDeclarations: DRIVER_AND_OWNER,
  earnings: DRIVER_AND_OWNER,
  // A driver reads a message through its journey, which messages.test.ts covers.
  messages: OWNER_ONLY,
  locationPoints: DRIVER_AND_OWNER,
  journeyContacts: OWNER_ONLY,
  savedAddresses: OWNER_ONLY,
  livePositions: OWNER_ONLY,
  statusEvents: OWNER_ONLY,
  loginCodes: SERVER_ONLY,
  relayPins: SERVER_ONLY,
  sentPushes: SERVER_ONLY,
  sentReminders: SERVER_ONLY,
  commitReceipts: SERVER_ONLY,
  pushOutbox: SERVER_ONLY,
  passengerOutbox: SERVER_ONLY,
  unknownCollection: SERVER_ONLY,
  'journeys/document/subcollection': SERVER_ONLY,
};

async function listAllowedOperations(collectionPath, { userId, driverId }) {
  const collectionReference = collection(getClient(userId), collectionPath);
  const reference = doc(collectionReference, collectionPath === 'settings' ? 'operator' : 'document');
  const fields = { driver_id: driverId, status: 'assigned' };
  await writeAsServer(reference.path, fields);

  const results = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(query(collectionReference, where('driver_id', '==', driverId)))),
    create: await isAllowed(addDoc(collectionReference, fields)),
    update: await isAllowed(updateDoc(reference, { status: 'completed' })),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

describe.each(Object.entries(ALLOWED_OPERATIONS))('%s', (collectionPath, operationsByUser) => {
  const cases = USERS.map((user) => ({ ...user, expected: operationsByUser[user.name] ?? [] }));

  test.each(cases)('$name is allowed $expected', async ({ expected, ...user }) => {
    expect(await listAllowedOperations(collectionPath, user)).toEqual(expected);
  });

  test('a driver cannot list without a driver_id filter', async () => {
    expect(await isAllowed(getDocs(collection(getClient('driver'), collectionPath)))).toBe(false);
  });
});

test('the table covers every collection that the functions use', () => {
  const collectionPaths = Object.values(collections).map(({ path }) => path);

  expect(Object.keys(ALLOWED_OPERATIONS)).toEqual(expect.arrayContaining(collectionPaths));
});

test('an owner reads a journey that has no driver', async () => {
  await writeAsServer('journeys/draft', { driver_id: null });

  expect(await isAllowed(getDoc(doc(getClient('owner'), 'journeys/draft')))).toBe(true);
});

test('an owner can tell that a journey does not exist', async () => {
  const snapshot = await getDoc(doc(getClient('owner'), 'journeys/deleted'));

  expect(snapshot.exists()).toBe(false);
});

test('an owner lists journeys without a driver_id filter', async () => {
  expect(await isAllowed(getDocs(collection(getClient('owner'), 'journeys')))).toBe(true);
});

test('no settings document other than the operator can be read', async () => {
  expect(await isAllowed(getDoc(doc(getClient('owner'), 'settings/other')))).toBe(false);
});
