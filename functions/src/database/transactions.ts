import { DAY_MS } from '@landau/domain';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { collections, firestore } from './collections';
import { encodeDocument } from './encode-document';

const MAX_RESTART_COUNT = 3;

export interface TransactionContext {
  transaction: Transaction;
  /** The server's clock at the start of this attempt. */
  nowMs: number;
}

type TransactionBody<Result> = (context: TransactionContext) => Promise<Result>;

/** When contention aborts a query, the SDK repeats it in the same transaction, and does not retry the error it gets. */
function isClosedTransactionError(error: unknown): boolean {
  return String(error).startsWith('Error: 3 INVALID_ARGUMENT: Transaction is invalid or closed');
}

export async function runTransaction<Result>(body: TransactionBody<Result>, restartCount = 0): Promise<Result> {
  try {
    return await firestore.runTransaction((transaction) => body({ transaction, nowMs: Date.now() }));
  } catch (error) {
    if (!isClosedTransactionError(error) || restartCount === MAX_RESTART_COUNT) throw error;
    return runTransaction(body, restartCount + 1);
  }
}

/**
 * The SDK also retries a commit that was applied but not acknowledged. A receipt in the same commit lets that retry
 * return the original result, where `body` would see its own writes as a conflict.
 */
export function runIdempotentTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
  const receiptReference = collections.commitReceipts.doc();
  let lastAttempt: { result: Result } | undefined;

  return runTransaction(async (context) => {
    if (lastAttempt && (await readDocument(context, receiptReference))) return lastAttempt.result;
    lastAttempt = { result: await body(context) };
    setDocument(context, receiptReference, { delete_at: context.nowMs + DAY_MS });
    return lastAttempt.result;
  });
}

/** Runs one transaction per item. A failure is reported at the end, so that it does not block the remaining items. */
export async function runTransactionPerItem<Item>(
  items: Iterable<Item>,
  body: (context: TransactionContext, item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    await runTransaction((context) => body(context, item)).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} transactions failed: ${errors.join('; ')}`);
}

export async function readDocument<Document>(
  { transaction }: TransactionContext,
  reference: DocumentReference<Document>,
): Promise<Document | undefined> {
  return (await transaction.get(reference)).data();
}

/** Logs a document that fails its schema and returns undefined, so that it does not stop the others of its read. */
export function getValidData<Document>(snapshot: DocumentSnapshot<Document>): Document | undefined {
  try {
    return snapshot.data();
  } catch (error) {
    logger.warn(`Skipped document ${snapshot.ref.path}: ${error}`);
    return undefined;
  }
}

/** Reads `ids` in one round trip, and returns the documents that exist and are valid, keyed by id. */
export async function readDocuments<Document>(
  { transaction }: TransactionContext,
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Map<string, Document>> {
  const documents = new Map<string, Document>();
  if (ids.length === 0) return documents;

  for (const snapshot of await transaction.getAll(...ids.map((id) => collection.doc(id)))) {
    const document = getValidData(snapshot);
    if (document) documents.set(snapshot.id, document);
  }
  return documents;
}

export function listValidDocuments<Document>(snapshot: QuerySnapshot<Document>): Document[] {
  return snapshot.docs.flatMap((document) => getValidData(document) ?? []);
}

export async function queryDocuments<Document>(
  { transaction }: TransactionContext,
  query: Query<Document>,
): Promise<Document[]> {
  return listValidDocuments(await transaction.get(query));
}

export function setDocument<Document>(
  { transaction }: TransactionContext,
  reference: DocumentReference<Document>,
  fields: Omit<Document, 'id'>,
): void {
  transaction.set(reference.withConverter(null), encodeDocument(fields));
}

export function updateDocument<Document>(
  { transaction }: TransactionContext,
  reference: DocumentReference<Document>,
  fields: Partial<NoInfer<Document>>,
): void {
  transaction.update(reference, encodeDocument(fields));
}
