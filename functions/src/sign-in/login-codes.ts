import { createHash, createHmac } from 'node:crypto';

import { collections } from '../database/collections';

/** An address can contain `/`, so the document id is its hash. */
export function getLoginCodeReference(email: string) {
  return collections.loginCodes.doc(createHash('sha256').update(email).digest('hex'));
}

/** The hash is keyed because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashCode(key: string, email: string, code: string): string {
  return createHmac('sha256', key).update(`${email}\n${code}`).digest('hex');
}
