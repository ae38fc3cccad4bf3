import { useEffect, useEffectEvent } from 'react';

import { translate } from '@/locales/translate';
import type { StageChange } from '@/services/trip/stage-state';
import { formatRoute } from '@/utils/text/journey';

import { useSubjectToast } from '../use-toast';
import { useTripState } from './use-trip-state';

/** Reports a version conflict of a journey that is not on screen. The journey's own footer shows it otherwise. */
export function useConflictAlert(): void {
  const conflictingChange = useTripState((state) => state.conflictingChange);
  const showSubjectToast = useSubjectToast();

  const reportConflict = useEffectEvent(({ journey_id, route }: StageChange) =>
    showSubjectToast([`notice/${journey_id}`], {
      title: translate('common.refusals.version_conflict'),
      body: formatRoute(route),
    }),
  );

  useEffect(() => {
    if (conflictingChange) reportConflict(conflictingChange);
  }, [conflictingChange]);
}
