import { decodeDocument } from '@landau/domain';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';

import type { Unsubscribe } from '@/services/platform';

import { withTimeout } from './with-timeout';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface SnapshotObserver<Data> {
  /** `parseData` throws when a document does not match its schema. */
  onSnapshot(parseData: () => Data, isFromCache: boolean): void;
  onError(error: unknown): void;
}

/** Describes a Firestore listener. Queries with equal keys share one listener and one cache entry. */
export interface LiveQuery<Data> {
  key: string;
  schema: v.GenericSchema<unknown, Data>;
  subscribe(firestore: Firestore, observer: SnapshotObserver<Data>): Unsubscribe;
}

/** The data is null when the document does not exist. */
export interface DocumentQuery<Item> extends LiveQuery<Item | null> {
  /** While the document has a listener, the SDK returns its last snapshot and makes no round trip. */
  fetchFromServer(firestore: Firestore): Promise<Item | null>;
}

export function createDocumentQuery<Item>(path: string, schema: v.GenericSchema<unknown, Item>): DocumentQuery<Item> {
  const parseSnapshot = (snapshot: DocumentSnapshot) =>
    snapshot.exists() ? v.parse(schema, decodeDocument(snapshot)) : null;

  return {
    key: path,
    schema: v.nullable(schema),
    subscribe: (firestore, observer) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => observer.onSnapshot(() => parseSnapshot(snapshot), snapshot.metadata.fromCache),
        observer.onError,
      ),
    fetchFromServer: (firestore) => withTimeout(path, getDocFromServer(doc(firestore, path))).then(parseSnapshot),
  };
}

export function createCollectionQuery<Item>(
  key: string,
  schema: v.GenericSchema<unknown, Item>,
  buildQuery: (firestore: Firestore) => Query,
): LiveQuery<Item[]> {
  return {
    key,
    schema: v.array(schema),
    subscribe(firestore, observer) {
      // An unchanged document keeps its parsed object, so its memoised row does not render again.
      const itemsById = new Map<string, Item>();

      function getItem(document: DocumentSnapshot): Item {
        const item = itemsById.get(document.id) ?? v.parse(schema, decodeDocument(document));
        itemsById.set(document.id, item);
        return item;
      }

      function handleSnapshot(snapshot: QuerySnapshot): void {
        snapshot.docChanges().forEach((change) => itemsById.delete(change.doc.id));
        observer.onSnapshot(() => snapshot.docs.map(getItem), snapshot.metadata.fromCache);
      }

      return onSnapshot(buildQuery(firestore), LISTEN_OPTIONS, handleSnapshot, observer.onError);
    },
  };
}
