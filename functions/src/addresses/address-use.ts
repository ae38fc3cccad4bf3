import { createHash } from 'node:crypto';

import { getEndpointCoordinates, normalizeAddress, type Endpoint, type JourneySummary } from '@landau/domain';

/**
 * Returns the fields to merge into `savedAddresses` for each of `endpoints` that has an address. Spellings that differ
 * only in letter case, spacing and punctuation share an id. Absent coordinates are omitted, so that earlier ones stay.
 */
export function listAddressUses(journey: JourneySummary, endpoints: readonly Endpoint[], usedAtMs: number) {
  return endpoints.flatMap((endpoint) => {
    const address = journey[`${endpoint}_address`];
    if (address === '') return [];
    const id = createHash('sha256').update(normalizeAddress(address)).digest('hex');
    return { id, address, ...getEndpointCoordinates(journey, endpoint), last_used_at: usedAtMs };
  });
}
