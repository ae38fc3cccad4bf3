import { decodeDocument } from '@landau/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

/** Logs a job that fails `schema` and returns null, because a trigger that throws is retried with the same snapshot. */
export function parseOutboxJob<Job>(schema: v.GenericSchema<unknown, Job>, snapshot: DocumentSnapshot): Job | null {
  const result = v.safeParse(schema, decodeDocument(snapshot));
  if (result.success) return result.output;
  logger.error(`Skipped job ${snapshot.ref.path}: ${v.summarize(result.issues)}`);
  return null;
}
