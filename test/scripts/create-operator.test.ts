import { randomUUID } from 'node:crypto';

import { decodeDocument, OperatorSettingsSchema, ProfileSchema } from '@landau/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getLoginCodeId } from '../../functions/src/sign-in/login-codes';
import { runScript } from './run-script';

// Each test has its own empty project on the Firestore emulator, so the shared settings/operator stays unchanged.
let app, firestore;
beforeEach(() => {
  app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 8)}` });
  firestore = getFirestore(app);
});
afterEach(() => deleteApp(app));

function runCreateOperator(flagOverrides) {
  return runScript('create-operator', {
    project: app.options.projectId,
    name: 'Example Chauffeurs',
    'time-zone': 'Europe/London',
    currency: 'gbp',
    country: 'gb',
    'dispatch-phone': '020 7946 0000',
    'vehicle-classes': 'Executive, MPV,',
    'owner-email': ' Owner@Example.com',
    'owner-name': 'Alex Morgan',
    ...flagOverrides,
  });
}

async function readProfiles() {
  return (await firestore.collection('profiles').get()).docs.map((snapshot) =>
    v.parse(ProfileSchema, decodeDocument(snapshot)),
  );
}

async function readSettings() {
  return v.parse(OperatorSettingsSchema, (await firestore.doc('settings/operator').get()).data());
}

test('create-operator stores normalised settings and an authorised owner', async () => {
  expect((await runCreateOperator()).exitCode).toBe(0);

  expect(await readSettings()).toEqual({
    name: 'Example Chauffeurs',
    time_zone: 'Europe/London',
    currency: 'GBP',
    country: 'GB',
    dispatch_phone: '+442079460000',
    vehicle_classes: ['Executive', 'MPV'],
    drive_minutes_per_10_km: 30,
  });
  expect(await readProfiles()).toMatchObject([{ role: 'owner', email: 'owner@example.com', authorised: true }]);
});

test("a second run keeps the owner's id and preferences", async () => {
  await runCreateOperator();
  const [profile] = await readProfiles();
  await firestore.doc(`profiles/${profile.id}`).update({ appearance: 'dark' });

  await runCreateOperator({ 'owner-name': 'Alex Reid' });

  expect(await readProfiles()).toEqual([{ ...profile, appearance: 'dark', display_name: 'Alex Reid' }]);
});

test('--drive-minutes-per-10-km is stored, and a second run without it keeps the value', async () => {
  await runCreateOperator({ 'drive-minutes-per-10-km': '18' });

  await runCreateOperator({ 'vehicle-classes': 'Luxury' });

  expect(await readSettings()).toMatchObject({ drive_minutes_per_10_km: 18, vehicle_classes: ['Luxury'] });
});

test("create-operator resets the owner's sign-in limits", async () => {
  const loginCode = firestore.doc(`loginCodes/${getLoginCodeId('owner@example.com')}`);
  await loginCode.set({ requested_at: Array(20).fill(new Date()) });

  await runCreateOperator();

  expect((await loginCode.get()).get('requested_at')).toEqual([]);
});

test('every invalid or missing flag is named, and nothing is written', async () => {
  const invalidFlags = {
    name: undefined,
    'time-zone': 'BST',
    currency: 'pounds',
    country: 'UK',
    'vehicle-classes': ',',
    'drive-minutes-per-10-km': '4',
    'owner-email': 'owner',
  };

  const { exitCode, stderr } = await runCreateOperator(invalidFlags);

  expect(exitCode).toBe(1);
  expect(stderr.match(/(?<=^--)[\w-]+(?=:)/gm)).toEqual(Object.keys(invalidFlags));
  expect(await readProfiles()).toEqual([]);
});

test('an invalid dispatch phone number is named', async () => {
  expect(await runCreateOperator({ 'dispatch-phone': '123' })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--dispatch-phone:'),
  });
});
