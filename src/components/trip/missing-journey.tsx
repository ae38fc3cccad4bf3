import type { JourneyResult } from '@/hooks/trip/use-journey';
import { translate } from '@/locales/translate';

import { EmptyState, LoadingState } from '../common/empty-state';
import { ScrollContent } from '../common/screen-frame';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { JourneyNotices } from './journey-notices';
import { StageAlerts } from './stage-alerts';

/** The content of a screen whose journey is still loading or is no longer the driver's. */
export function MissingJourney({ journeyId, result }: { journeyId: string; result: JourneyResult }) {
  if (result.journey === undefined) {
    return (
      <ScrollContent>
        <LoadingState hasFailed={result.hasFailed} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <JourneyNotices journeyId={journeyId} />
      <StageAlerts />
      <EmptyState icon="swap-horizontal" title={translate('trip.removed')} body={translate('trip.removedHelp')}>
        <CallDispatchButton />
      </EmptyState>
    </ScrollContent>
  );
}
