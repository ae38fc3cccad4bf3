import { CODE_LENGTH, CODE_LIFETIME_MS, DAY_MS, getCodeRetryTime, MINUTE_MS } from '@landau/domain';
import * as logger from 'firebase-functions/logger';

import type { Mail } from '../adapters/adapters';
import type { PublicHandler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, runTransaction, updateDocument } from '../database/transactions';
import { generateDigits } from '../generate-digits';
import { getLoginCodeId, hashCode } from './login-codes';

function composeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Landau sign-in code',
    text: [
      `Your Landau sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Counts a request towards the rate limits of `email`, and returns its time. */
function reserveRequest(email: string): Promise<number> {
  return runTransaction(async (context) => {
    const { transaction, nowMs } = context;
    const reference = collections.loginCodes.doc(getLoginCodeId(email));
    const requestTimesMs = (await readDocument(context, reference))?.requested_at ?? [];

    const retryAtMs = getCodeRetryTime(requestTimesMs, nowMs);
    if (retryAtMs !== null) {
      throw createRefusal('rate_limited', `The next code is allowed at ${retryAtMs}`, {
        retry_at: retryAtMs,
        retry_after_ms: retryAtMs - nowMs,
      });
    }

    const recentTimesMs = requestTimesMs.filter((timeMs) => timeMs > nowMs - DAY_MS);
    transaction.set(reference, { requested_at: [...recentTimesMs, nowMs], delete_at: nowMs + DAY_MS }, { merge: true });
    return nowMs;
  });
}

function releaseRequest(email: string, requestedAtMs: number): Promise<void> {
  return runTransaction(async (context) => {
    const reference = collections.loginCodes.doc(getLoginCodeId(email));
    const loginCode = await readDocument(context, reference);
    const remainingTimesMs = loginCode?.requested_at.filter((timeMs) => timeMs !== requestedAtMs) ?? [];

    if (remainingTimesMs.length === 0) context.transaction.delete(reference);
    else updateDocument(context, reference, { requested_at: remainingTimesMs });
  });
}

/** An address with no profile takes every step but the mail, so that no response reveals which addresses have one. */
export const requestCode: PublicHandler<'requestCode'> = async ({ email }, { mailer, loginCodeKey }) => {
  const [profile] = (await collections.profiles.where('email', '==', email).limit(1).get()).docs;
  const requestedAtMs = await reserveRequest(email);
  const code = generateDigits(CODE_LENGTH);

  try {
    await (profile ? mailer.sendMail(composeMail(email, code)) : mailer.verifyConnection());
  } catch (error) {
    logger.error('requestCode: SMTP request failed', error);
    await releaseRequest(email, requestedAtMs);
    throw createRefusal('mail_unavailable', 'The SMTP request failed');
  }

  // The code is stored last: a failed mail keeps the previous code valid, and grants no further attempts.
  await collections.loginCodes.doc(getLoginCodeId(email)).set(
    {
      code_hash: hashCode(loginCodeKey, email, code),
      user_id: profile?.id ?? null,
      attempt_count: 0,
      expires_at: requestedAtMs + CODE_LIFETIME_MS,
      delete_at: requestedAtMs + DAY_MS,
    },
    { merge: true },
  );
};
