import { SECOND_MS } from '@landau/domain';

import { translate } from '@/locales/translate';

import { useIsUploadBehind } from './use-is-upload-behind';
import { useTripState } from './use-trip-state';
import { useUnsentStageCount } from './use-unsent-work';

const MAX_STAGE_DELAY_MS = 3 * SECOND_MS;

/** Returns the hint that marks a journey whose stage changes are delayed, or null when none are. */
export function useUnsentStageHint(journeyId: string) {
  const count = useUnsentStageCount(journeyId);
  const oldestTimeMs = useTripState(({ stages }) => (count > 0 ? stages.pendingChanges[0]?.occurred_at : undefined));
  const isBehind = useIsUploadBehind(oldestTimeMs, MAX_STAGE_DELAY_MS);

  if (count === 0 || !isBehind) return null;
  return { icon: 'cloud-upload-outline', color: 'warning', text: translate('trip.stage.unsent', { count }) } as const;
}
