import { createHash, createHmac } from 'node:crypto';

/** An address can contain `/`, so the document id is its hash. */
export function getLoginCodeId(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

/** The hash is keyed because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashCode(key: string, email: string, code: string): string {
  return createHmac('sha256', key).update(`${email}\n${code}`).digest('hex');
}
