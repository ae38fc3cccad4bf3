import { useUnsentStageCount } from '@/hooks/trip/use-unsent-work';
import { translate } from '@/locales/translate';

import type { HintProps } from '../common/hint';

/** Returns the hint that marks a journey with queued stage changes, or null when it has none. */
export function useUnsentStageHint(journeyId: string): HintProps | null {
  const count = useUnsentStageCount(journeyId);
  return count === 0
    ? null
    : { icon: 'cloud-upload-outline', color: 'warning', text: translate('trip.stage.unsent', { count }) };
}
