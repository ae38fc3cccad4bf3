import { translate } from '@/locales/translate';

import { useIsOffline } from '../use-connection';

/** Why a dispatch action is disabled, or null while online. These actions are never queued. */
export function useOfflineReason(): string | null {
  return useIsOffline() ? translate('common.needsConnection') : null;
}
