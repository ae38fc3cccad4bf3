import { translate } from '@/locales/translate';

import { useUnsentStageCount } from './use-unsent-work';

/** Returns the hint that marks a journey with queued stage changes, or null when it has none. */
export function useUnsentStageHint(journeyId: string) {
  const count = useUnsentStageCount(journeyId);
  return count === 0
    ? null
    : ({ icon: 'cloud-upload-outline', color: 'warning', text: translate('trip.stage.unsent', { count }) } as const);
}
