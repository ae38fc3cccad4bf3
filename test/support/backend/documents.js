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
  setDoc,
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
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return (await getDocs(query(collection(firestore, collectionPath), ...constraints))).docs.map(decodeDocument);
}

/** Creates the document at `path`, or merges `fields` into it. Pass each time as a Date, to store a Timestamp. */
export function writeDocument(path, fields) {
  return setDoc(doc(firestore, path), fields, { merge: true });
}
