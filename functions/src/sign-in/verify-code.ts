import { timingSafeEqual } from 'node:crypto';

import { MAX_CODE_ATTEMPTS } from '@landau/domain';
import { getAuth } from 'firebase-admin/auth';

import type { PublicHandler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, runTransaction, updateDocument } from '../database/transactions';
import { getLoginCodeId, hashCode } from './login-codes';

/** A code works for one `request_id`, which can repeat the call until the code expires. */
export const verifyCode: PublicHandler<'verifyCode'> = async ({ email, code, request_id }, { loginCodeKey }) => {
  const reference = collections.loginCodes.doc(getLoginCodeId(email));
  const receivedHash = Buffer.from(hashCode(loginCodeKey, email, code));

  // A wrong code is refused after the commit, because throwing would roll back `attempt_count`.
  const { token, wasLastAttempt = false } = await runTransaction(async (context) => {
    const loginCode = await readDocument(context, reference);
    if (!loginCode?.code_hash) return {};

    const { code_hash, user_id, attempt_count, expires_at, verified_request_id } = loginCode;
    if (verified_request_id !== null && verified_request_id !== request_id) return {};
    if (attempt_count >= MAX_CODE_ATTEMPTS) {
      throw createRefusal('attempts_exceeded', `verifyCode: attempt_count has reached ${MAX_CODE_ATTEMPTS}`);
    }
    if (expires_at <= context.nowMs) {
      throw createRefusal('code_expired', `verifyCode: expires_at ${expires_at} is not after now ${context.nowMs}`);
    }
    if (!timingSafeEqual(receivedHash, Buffer.from(code_hash)) || user_id === null) {
      updateDocument(context, reference, { attempt_count: attempt_count + 1 });
      return { wasLastAttempt: attempt_count + 1 === MAX_CODE_ATTEMPTS };
    }

    if (request_id === null) context.transaction.delete(reference);
    else updateDocument(context, reference, { verified_request_id: request_id, requested_at: [] });
    return { token: await getAuth().createCustomToken(user_id) };
  });

  if (token) return { token };
  throw createRefusal('code_invalid', 'verifyCode: code is wrong, used or was never issued', {
    was_last_attempt: wasLastAttempt,
  });
};
