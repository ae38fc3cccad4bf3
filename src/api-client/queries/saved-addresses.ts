import { SavedAddressSchema } from '@landau/domain';

import { createCollectionQuery } from '../live-query';

/** The security rules allow this query to owners only. */
export const recentAddressesQuery = createCollectionQuery('savedAddresses', SavedAddressSchema, {
  order: ['last_used_at', 'desc'],
  limit: 500,
});
