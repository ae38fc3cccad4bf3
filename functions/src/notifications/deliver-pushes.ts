import { DAY_MS, parseDocument, type Profile } from '@landau/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Adapters, Push } from '../adapters/adapters';
import { collections } from '../database/collections';
import { readOperatorSettings } from '../database/operator-settings';
import { readValidDocuments } from '../database/read-valid-documents';
import { PushJobSchema, type PushJob } from '../database/server-documents';
import { listValidDocuments, runTransactionPerItem } from '../database/transactions';
import { clearUnregisteredToken } from '../profiles/set-push-token';
import { readCurrentPushes } from './current-pushes';
import { composePushText } from './push-text';

/** No job is retried for longer. */
const SENT_PUSHES_RETENTION_MS = 7 * DAY_MS;

type AddressedPush = Push & { userId: string };

async function readRecipientProfiles({ push_type, recipients }: PushJob): Promise<Profile[]> {
  const userIds = recipients.flatMap(({ user_id }) => user_id ?? []);
  const profiles =
    userIds.length > 0
      ? await readValidDocuments(collections.profiles, userIds)
      : listValidDocuments(await collections.profiles.where('role', '==', 'owner').get());
  return profiles.filter(
    ({ authorised, push_token, notify_offers }) => authorised && push_token && (push_type !== 'offer' || notify_offers),
  );
}

async function composePushes(job: PushJob): Promise<AddressedPush[]> {
  const profiles = await readRecipientProfiles(job);
  if (profiles.length === 0) return [];
  const [currentPushes, operator] = await Promise.all([readCurrentPushes(job, Date.now()), readOperatorSettings()]);

  return profiles.flatMap(({ id: userId, push_token: token, push_platform: platform }) => {
    const push = currentPushes.find((other) => other.userId === null || other.userId === userId);
    if (!push || !token || !platform) return [];
    const { target, journeyId, expiresAtMs } = push;
    const text = composePushText(job.push_type, push, operator.time_zone);
    return { ...text, userId, token, platform, target, collapseId: journeyId, expiresAtMs };
  });
}

async function recordDeliveries(journeyId: string, pushes: AddressedPush[], jobTimeMs: number): Promise<void> {
  if (pushes.length === 0) return;
  const jobTimes = Object.fromEntries(pushes.map(({ userId }) => [userId, jobTimeMs]));
  const fields = { job_times: jobTimes, delete_at: Date.now() + SENT_PUSHES_RETENTION_MS };
  await collections.sentPushes.doc(journeyId).set(fields, { merge: true });
}

/** Sends one job of `pushOutbox`. A rejection makes Cloud Functions retry it, until the job expires. */
export async function deliverPushes(
  snapshot: QueryDocumentSnapshot | undefined,
  { sendPush }: Adapters,
): Promise<void> {
  if (!snapshot || !sendPush) return;
  const job = parseDocument(PushJobSchema, snapshot);
  if (!job || job.expires_at <= Date.now()) return;

  const pushes = await composePushes(job);
  const journeyId = pushes[0]?.collapseId;
  if (journeyId === undefined) return;

  // A retry skips a user who has received this job, or a newer one that it would replace on their phone.
  const jobTimeMs = snapshot.createTime.toMillis();
  const [sentPushes] = await readValidDocuments(collections.sentPushes, [journeyId]);
  const unsentPushes = pushes.filter(({ userId }) => (sentPushes?.job_times[userId] ?? 0) < jobTimeMs);

  const failures = await sendPush(unsentPushes);
  const deliveredPushes = unsentPushes.filter((push) => !failures.some(({ token }) => token === push.token));
  await recordDeliveries(journeyId, deliveredPushes, jobTimeMs);
  const unregisteredTokens = failures.flatMap(({ token, isTokenUnregistered }) => (isTokenUnregistered ? token : []));
  await runTransactionPerItem(unregisteredTokens, clearUnregisteredToken);

  const errors = failures.flatMap(({ error, isTokenUnregistered }) => (isTokenUnregistered ? [] : error));
  if (errors.length > 0) {
    throw new Error(`${errors.length} pushes of job ${snapshot.id} failed: ${[...new Set(errors)].join('; ')}`);
  }
}
