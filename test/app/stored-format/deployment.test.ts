import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { deleteField } from 'firebase/firestore/lite';

import { createTestPhone, findRow, openRow, openTab, pressButton, waitUntilOnline } from '../../support/app';
import {
  createTestCaller,
  queryDocuments,
  readDocument,
  readJourney,
  signInTestUser,
  waitUntil,
  writeDocument,
  writeDocuments,
} from '../../support/backend';
import storedDeployment from './version-1-deployment.json';

const ISO_TIME = /^\d{4}-\d\d-\d\dT/;
const MIN_EPOCH_MS = 1e12;

/** Returns the fixture with ids of its own, and with every time moved as if it had been stored just now. */
function loadDeployment(idPrefix) {
  const elapsedMs = Date.now() - Date.parse(storedDeployment.stored_at);
  const generatedIds = Object.keys(storedDeployment.firestore)
    .map((path) => path.split('/')[1])
    .filter((id) => /^\w{20}$/.test(id));
  const json = JSON.stringify(storedDeployment).replace(
    new RegExp(['stored-', ...generatedIds].join('|'), 'g'),
    `${idPrefix}$&`,
  );

  return JSON.parse(json, (_key, value) => {
    if (typeof value === 'string' && ISO_TIME.test(value)) return new Date(Date.parse(value) + elapsedMs);
    return typeof value === 'number' && value > MIN_EPOCH_MS ? value + elapsedMs : value;
  });
}

// Version 1.0.0 wrote the fixture: its database, and a phone whose stage queue a conflict had paused. Never edit it.
describe('a database and a phone with format version 1', () => {
  let getId, phone;

  beforeEach(async () => {
    const idPrefix = randomUUID().slice(0, 8);
    getId = (name) => `${idPrefix}stored-${name}`;
    const deployment = loadDeployment(idPrefix);
    await writeDocuments(Object.entries(deployment.firestore));
    await writeDocument('settings/operator', { drive_minutes_per_10_km: deleteField() });

    phone = await createTestPhone();
    for (const [key, value] of Object.entries(deployment.phone))
      await phone.storage.setItem(key, JSON.stringify(value));
    phone.startProcess();
    await signInTestUser(phone.firebase.auth, getId('chauffeur'));
    phone.launchApp();
    await waitUntilOnline(phone);
  });

  test('finish the paused trip, with its thread, points and earning', async () => {
    const journeyId = getId('running');
    await waitUntil(async () => (await readJourney(journeyId)).status === 'arrived_pickup');
    await openTab('Assigned');
    await openRow(/Belgravia/);
    await screen.findByLabelText(/^Message.*1 unread/);

    await pressButton('Passenger on board');
    await pressButton('Complete');

    await waitUntil(() => readDocument(`earnings/${journeyId}`));
    expect(await queryDocuments('locationPoints', { journey_id: journeyId })).toHaveLength(2);
  });

  test('accept an offer that has no coordinates, after the conflict that the server finds', async () => {
    await openRow(/Gatwick.*Drive time not known/);

    await pressButton('Accept');
    await pressButton('Accept anyway');

    expect(await findRow(/Gatwick.*It’s yours/)).toBeOnTheScreen();
  });

  test('fold a stored notice with a new edit', async () => {
    await openTab('Assigned');

    await createTestCaller(getId('owner'))('updateJourney', {
      journey_id: getId('assigned'),
      version: 4,
      journey_fields: { passengers: 4 },
    });

    expect(await screen.findByText('2 → 4')).toBeOnTheScreen();
  });
});
