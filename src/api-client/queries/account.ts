import { OperatorSettingsSchema, ProfileSchema } from '@landau/domain';

import { createDocumentQuery } from '../live-query';

export const operatorQuery = createDocumentQuery('settings/operator', OperatorSettingsSchema);

export function createProfileQuery(userId: string) {
  return createDocumentQuery(`profiles/${userId}`, ProfileSchema);
}
