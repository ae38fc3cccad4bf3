import { parseDocument } from '@landau/domain';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { CollectionSource, LiveQuery } from './live-query';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface ParsedSnapshot {
  /** Undefined when the one document of a document query fails its schema. */
  data: unknown;
  isFromCache: boolean;
  /** A document failed its schema, and is missing from `data`. */
  isIncomplete: boolean;
}

export interface SnapshotObserver {
  onSnapshot(snapshot: ParsedSnapshot): void;
  onError(error: unknown): void;
}

export function buildFirestoreQuery(firestore: Firestore, source: CollectionSource): Query {
  return query(
    collection(firestore, source.collection),
    ...(source.filters ?? []).map((filter) => where(...filter)),
    ...(source.order ? [orderBy(...source.order)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

/** Returns the function that stops the listener. */
export function startFirestoreListener(
  firestore: Firestore,
  { source, documentSchema }: LiveQuery<unknown>,
  observer: SnapshotObserver,
): () => void {
  // An unchanged document keeps its parsed object, so its memoised row does not render again.
  const itemsById = new Map<string, unknown>();

  function handleQuerySnapshot(snapshot: QuerySnapshot): void {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') itemsById.delete(change.doc.id);
      else itemsById.set(change.doc.id, parseDocument(documentSchema, change.doc));
    }
    const data = snapshot.docs.map(({ id }) => itemsById.get(id)).filter((item) => item !== undefined);
    observer.onSnapshot({ data, isFromCache: snapshot.metadata.fromCache, isIncomplete: data.length < snapshot.size });
  }

  function handleDocumentSnapshot(snapshot: DocumentSnapshot): void {
    const data = snapshot.exists() ? parseDocument(documentSchema, snapshot) : null;
    observer.onSnapshot({ data, isFromCache: snapshot.metadata.fromCache, isIncomplete: data === undefined });
  }

  return 'documentPath' in source
    ? onSnapshot(doc(firestore, source.documentPath), LISTEN_OPTIONS, handleDocumentSnapshot, observer.onError)
    : onSnapshot(buildFirestoreQuery(firestore, source), LISTEN_OPTIONS, handleQuerySnapshot, observer.onError);
}
