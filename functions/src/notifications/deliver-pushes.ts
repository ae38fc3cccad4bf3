import { decodeDocument, type Profile } from '@landau/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';

import type { Adapters, Push } from '../adapters/adapters';
import { readOperatorSettings } from '../database/operator-settings';
import { PushJobSchema, type PushJob } from '../database/server-documents';
import { readOwnerProfiles, readProfiles } from '../profiles/read-profiles';
import { composePushText } from './push-text';

function readRecipientProfiles({ recipients }: PushJob): Promise<Profile[]> {
  const userIds = recipients.flatMap(({ user_id }) => user_id ?? []);
  return userIds.length > 0 ? readProfiles(userIds) : readOwnerProfiles();
}

/** Returns where the push of `job` goes for `profile`, or null if that user must not or cannot receive it. */
function getDestination(job: PushJob, profile: Profile): Pick<Push, 'token' | 'platform' | 'target'> | null {
  const { push_token: token, push_platform: platform } = profile;
  const target = job.recipients.find(({ user_id }) => user_id === null || user_id === profile.id)?.target;
  const isEnabled = profile.authorised && (job.push_type !== 'offer' || profile.notify_offers);
  return isEnabled && token && platform && target ? { token, platform, target } : null;
}

/** Sends one job of `pushOutbox`. A rejection makes Cloud Functions retry it, until the job expires. */
export async function deliverPushes(snapshot: DocumentSnapshot | undefined, { sendPush }: Adapters): Promise<void> {
  if (!snapshot || !sendPush) return;
  const job = v.parse(PushJobSchema, decodeDocument(snapshot));
  if (job.expires_at <= Date.now()) return;

  const destinations = (await readRecipientProfiles(job)).flatMap((profile) => getDestination(job, profile) ?? []);
  if (destinations.length === 0) return;

  const operator = await readOperatorSettings();
  const content = { ...composePushText(job, operator.time_zone), collapseId: snapshot.id, expiresAtMs: job.expires_at };
  await sendPush(destinations.map((destination) => ({ ...destination, ...content })));
}
