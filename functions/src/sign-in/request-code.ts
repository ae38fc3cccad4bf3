import { CODE_LENGTH, CODE_LIFETIME_MS, DAY_MS, getCodeRetryTime, MINUTE_MS } from '@landau/domain';
import * as logger from 'firebase-functions/logger';

import type { Mail } from '../adapters/adapters';
import type { PublicHandler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, runIdempotentTransaction, setDocument } from '../database/transactions';
import { generateDigits } from '../generate-digits';
import { getLoginCodeId, hashCode } from './login-codes';

function composeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Landau sign-in code',
    text: [
      `Your Landau sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes, and replaces any earlier code.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Replaces the code of `email`. The same write counts the request, so the rate limits also bound the attempts. */
function storeCode(email: string, codeHash: string, userId: string | null): Promise<void> {
  return runIdempotentTransaction(async (context) => {
    const { nowMs } = context;
    const reference = collections.loginCodes.doc(getLoginCodeId(email));
    const requestTimesMs = (await readDocument(context, reference))?.requested_at ?? [];

    const retryAtMs = getCodeRetryTime(requestTimesMs, nowMs);
    if (retryAtMs !== null) {
      throw createRefusal('rate_limited', `requestCode: retry_at ${retryAtMs} is after now ${nowMs}`, {
        retry_at: retryAtMs,
        retry_after_ms: retryAtMs - nowMs,
      });
    }

    setDocument(context, reference, {
      code_hash: codeHash,
      user_id: userId,
      attempt_count: 0,
      verified_request_id: null,
      requested_at: [...requestTimesMs.filter((timeMs) => timeMs > nowMs - DAY_MS), nowMs],
      expires_at: nowMs + CODE_LIFETIME_MS,
      delete_at: nowMs + DAY_MS,
    });
  });
}

/** An address with no profile takes every step but the mail, so that no response reveals which addresses have one. */
export const requestCode: PublicHandler<'requestCode'> = async ({ email }, { mailer, loginCodeKey }) => {
  await mailer.verifyConnection().catch((error: unknown) => {
    logger.error('requestCode: the SMTP connection failed', error);
    throw createRefusal('mail_unavailable', 'requestCode: the SMTP connection failed');
  });

  const [profile] = (await collections.profiles.where('email', '==', email).limit(1).get()).docs;
  const code = generateDigits(CODE_LENGTH);
  // Stored first, because a mail whose acknowledgement times out can still arrive.
  await storeCode(email, hashCode(loginCodeKey, email, code), profile?.id ?? null);

  // With no profile, a second connection keeps the response time similar.
  const delivery = profile ? mailer.sendMail(composeMail(email, code)) : mailer.verifyConnection();
  // Only a profile's message can be rejected, so the caller is not told.
  await delivery.catch((error: unknown) => logger.error('requestCode: the SMTP delivery failed', error));
};
