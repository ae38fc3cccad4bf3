import type { OperatorSettings } from '@landau/domain';

import { collections } from './collections';

export async function readOperatorSettings(): Promise<OperatorSettings> {
  const settings = (await collections.settings.doc('operator').get()).data();
  if (!settings) throw new Error('settings/operator does not exist. Create it with `npm run operator:create`.');
  return settings;
}
