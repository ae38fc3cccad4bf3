import { findScheduleConflicts, type Journey, type Offer } from '@landau/domain';
import { memo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import { usePendingAnswer } from '@/hooks/jobs/use-offer-answers';
import { useTimeLeft } from '@/hooks/jobs/use-time-left';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/conflict-text';

import { SummaryCard, type StatusLabel } from './summary-card';

interface OfferRowProps {
  offer: Offer;
  schedule: Journey[];
  onPress(offerId: string): void;
}

export const OfferRow = memo(function OfferRow({ offer, schedule, onPress }: OfferRowProps) {
  const formatter = useFormatter();
  const timeLeft = useTimeLeft(offer);
  const pendingAnswer = usePendingAnswer(offer.id);
  const summary = offer.journey_summary;
  const [conflict] = findScheduleConflicts({ ...summary, id: offer.journey_id }, schedule);
  const status: StatusLabel = pendingAnswer
    ? { text: translate('jobs.offer.checkingShort'), color: 'secondaryText' }
    : { text: timeLeft.text, color: timeLeft.isUrgent ? 'error' : 'primary' };

  return (
    <SummaryCard
      summary={summary}
      status={status}
      hints={conflict && [{ icon: 'warning', color: 'warning', text: formatConflict(summary, conflict, formatter) }]}
      onPress={() => onPress(offer.id)}
    />
  );
});
