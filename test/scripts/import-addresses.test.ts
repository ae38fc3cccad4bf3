import { randomUUID } from 'node:crypto';

import { decodeDocument } from '@landau/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { encodeDocument } from '../../functions/src/database/encode-document';
import { buildJourney } from '../support/documents';
import { runScript } from './run-script';

// The script reads every journey, so it gets a project of its own in the emulator.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
const app = initializeApp({ projectId }, projectId);
const firestore = getFirestore(app);

afterAll(() => deleteApp(app));

test('import-addresses saves each address once, with its latest use and its latest coordinates', async () => {
  const journeys = [
    { updated_at: 3000, dest_address: 'Gatwick', dest_lat: null, dest_lng: null },
    { updated_at: 1000, dest_address: 'GATWICK', dest_lat: 51.1, dest_lng: -0.1 },
    { updated_at: 2000, dest_address: 'gatwick', dest_lat: 51.161, dest_lng: -0.177, status: 'completed' },
  ];
  await Promise.all(
    journeys.map((fields) => firestore.collection('journeys').add(encodeDocument(buildJourney(fields)))),
  );

  const result = await runScript('import-addresses', { project: projectId });

  expect(result).toMatchObject({ exitCode: 0, stdout: 'Saved 2 addresses from 3 journeys.\n' });
  expect(
    (await firestore.collection('savedAddresses').orderBy('address').get()).docs.map(decodeDocument),
  ).toMatchObject([
    { address: 'Gatwick', lat: 51.161, lng: -0.177, last_used_at: 3000 },
    { address: 'The Savoy, Strand, London', lat: 51.5104, last_used_at: 3000 },
  ]);
});
