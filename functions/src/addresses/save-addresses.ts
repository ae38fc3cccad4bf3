import type { Endpoint, JourneySummary } from '@landau/domain';

import { collections } from '../database/collections';
import { encodeDocument } from '../database/encode-document';
import type { TransactionContext } from '../database/transactions';
import { listAddressUses } from './address-use';

/** A merge needs no read, so simultaneous bookings for one airport do not contend for its document. */
export function saveAddresses(
  { transaction, nowMs }: TransactionContext,
  journey: JourneySummary,
  endpoints: readonly Endpoint[],
): void {
  for (const addressUse of listAddressUses(journey, endpoints, nowMs)) {
    const reference = collections.savedAddresses.doc(addressUse.id).withConverter(null);
    transaction.set(reference, encodeDocument(addressUse), { merge: true });
  }
}
