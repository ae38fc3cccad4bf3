import { randomUUID } from 'node:crypto';

import { decodeDocument } from '@landau/domain';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  runTransaction,
  where,
} from 'firebase/firestore/lite';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/config';
import { registerAppCleanup } from './firebase-apps';

const app = initializeApp({ projectId: DEV_PROJECT_ID }, `test-documents-${randomUUID()}`);
const firestore = getFirestore(app);
// The emulator applies no security rules to the token `owner`.
connectFirestoreEmulator(firestore, DEV_HOST, DEV_PORTS.firestore, { mockUserToken: 'owner' });
registerAppCleanup(app);

/** Resolves to the document at `path` with its `id` and with times as epoch milliseconds, or to null. */
export async function readDocument(path) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.exists() ? decodeDocument(snapshot) : null;
}

/** Resolves to the fields at `path` as they are stored, with times as Timestamps. */
export async function readRawDocument(path) {
  return (await getDoc(doc(firestore, path))).data();
}

/** Resolves to the documents whose fields equal those of `filters`, such as `{ journey_id: journey.id }`. */
export async function queryDocuments(collectionPath, filters) {
  // Only the first filter goes to the emulator, because the index test checks the shape of every compound query.
  const [[firstField, firstValue], ...otherFilters] = Object.entries(filters);
  const { docs } = await getDocs(query(collection(firestore, collectionPath), where(firstField, '==', firstValue)));
  return docs
    .filter((snapshot) => otherFilters.every(([field, value]) => snapshot.get(field) === value))
    .map(decodeDocument);
}

/**
 * Creates each document of `entries`, a list of `[path, fields]`, or merges the fields into it. Pass each time as a
 * Date, to store a Timestamp. Unlike a plain write, a transaction is retried after the emulator's lock timeout.
 */
export function writeDocuments(entries) {
  const writeEntries = async (transaction) => {
    for (const [path, fields] of entries) transaction.set(doc(firestore, path), fields, { merge: true });
  };
  return runTransaction(firestore, writeEntries, { maxAttempts: 10 });
}

export function writeDocument(path, fields) {
  return writeDocuments([[path, fields]]);
}
