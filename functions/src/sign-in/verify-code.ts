import { timingSafeEqual } from 'node:crypto';

import { MAX_CODE_ATTEMPTS } from '@landau/domain';
import { getAuth } from 'firebase-admin/auth';

import type { PublicHandler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, runTransaction, updateDocument } from '../database/transactions';
import { getLoginCodeId, hashCode } from './login-codes';

export const verifyCode: PublicHandler<'verifyCode'> = async ({ email, code }, { loginCodeKey }) => {
  const reference = collections.loginCodes.doc(getLoginCodeId(email));
  const receivedHash = Buffer.from(hashCode(loginCodeKey, email, code));

  // A wrong code returns null, because throwing would roll back the count of attempts.
  const token = await runTransaction(async (context) => {
    const loginCode = await readDocument(context, reference);
    if (!loginCode?.code_hash) return null;
    if (loginCode.attempt_count >= MAX_CODE_ATTEMPTS) {
      throw createRefusal('attempts_exceeded', `A code allows ${MAX_CODE_ATTEMPTS} attempts`);
    }
    if (loginCode.expires_at <= context.nowMs) throw createRefusal('code_expired', 'The code has expired');

    if (!timingSafeEqual(receivedHash, Buffer.from(loginCode.code_hash)) || loginCode.user_id === null) {
      updateDocument(context, reference, { attempt_count: loginCode.attempt_count + 1 });
      return null;
    }
    context.transaction.delete(reference);
    return getAuth().createCustomToken(loginCode.user_id);
  });

  if (token === null) throw createRefusal('code_invalid', 'The code is wrong, used or was never issued');
  return { token };
};
