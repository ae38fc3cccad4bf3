import { getOfferEntry, getScheduleAdvice, type JourneySummary, type Offer } from '@landau/domain';
import { memo, useMemo } from 'react';

import { useFormatter } from '@/context/formatter-context';
import type { DriverSchedule } from '@/hooks/jobs/use-driver-schedule';
import { useOfferAnswer } from '@/hooks/offers/use-offer-answers';
import { useTimeLeft } from '@/hooks/offers/use-time-left';
import { useClockValue } from '@/hooks/use-clock-value';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { translate } from '@/locales/translate';
import { isAnswerResult } from '@/services/offer-answers';
import { formatRowLabel } from '@/utils/text/journey';

import { Divider, ListCard } from '../common/card';
import { Hint, type HintProps } from '../common/hint';
import { IconDisc, type IconName } from '../common/icon';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { ShortRoute } from '../jobs/short-route';
import { getVerdictHint } from '../schedule/verdict-hint';

function getJourneyIcon({ flight_number, journey_type }: JourneySummary): IconName {
  if (journey_type === 'hourly') return 'time';
  return flight_number === null ? 'car-sport' : 'airplane';
}

// These parts are memoised, so that a tick of the countdown renders only its label.

const JourneyIcon = memo(function JourneyIcon({ summary }: { summary: JourneySummary }) {
  return useIsLayoutNarrow() ? null : <IconDisc name={getJourneyIcon(summary)} size={40} />;
});

const TimesAndFare = memo(function TimesAndFare({
  summary,
  hasDayHeading,
}: {
  summary: JourneySummary;
  hasDayHeading: boolean;
}) {
  const { formatDay, formatTime, formatEndTime, formatMoney } = useFormatter();
  return (
    <>
      {!hasDayHeading && (
        <Text variant="small" weight="medium">
          {formatDay(summary.pickup_time)}
        </Text>
      )}
      <WrappingRow>
        <Text variant="heading">
          {formatTime(summary.pickup_time)}
          <Text variant="heading" weight="regular" color="secondaryText">{`–${formatEndTime(summary)}`}</Text>
        </Text>
        <Text variant="heading">{formatMoney(summary.fare_minor, summary.currency)}</Text>
      </WrappingRow>
    </>
  );
});

const VehicleLabel = memo(function VehicleLabel({ summary }: { summary: JourneySummary }) {
  const detail = summary.flight_number ?? translate('common.passengerCount', { count: summary.passengers });
  return <Text variant="small" color="secondaryText">{`${summary.vehicle_class} · ${detail}`}</Text>;
});

interface OfferRowProps {
  offer: Offer;
  schedule: DriverSchedule;
  /** Says which other open offer this one conflicts with. */
  otherOfferText: string | undefined;
  hasDayHeading: boolean;
  onPress(offerId: string): void;
}

export const OfferRow = memo(function OfferRow({
  offer,
  schedule,
  otherOfferText,
  hasDayHeading,
  onPress,
}: OfferRowProps) {
  const summary = offer.journey_summary;
  const formatter = useFormatter();
  const timeLeft = useTimeLeft(offer);
  const answer = useOfferAnswer(offer.id);
  const hasPickupPassed = useClockValue((nowMs) => summary.pickup_time < nowMs);
  const isChecking = answer !== undefined && !isAnswerResult(answer);
  const statusText = isChecking ? translate('offers.checkingShort') : timeLeft.text;

  const verdictHint = useMemo(() => {
    const entry = getOfferEntry(offer);
    const advice = getScheduleAdvice(entry, schedule.journeys, schedule.parameters);
    return advice.verdict === 'no_conflict' ? null : getVerdictHint(entry, advice, schedule, formatter);
  }, [offer, schedule, formatter]);

  const hints: HintProps[] = [];
  if (offer.changes.length > 0) hints.push({ icon: 'create', color: 'warning', text: translate('offers.changed') });
  if (hasPickupPassed) hints.push({ icon: 'alarm', color: 'error', text: translate('offers.pickupPassed') });
  if (verdictHint) hints.push(verdictHint);
  if (otherOfferText) hints.push({ icon: 'swap-horizontal', text: otherOfferText });

  return (
    <ListCard
      accessibilityLabel={[formatRowLabel(summary, formatter), statusText, ...hints.map(({ text }) => text)].join(', ')}
      onPress={() => onPress(offer.id)}
    >
      <Row>
        <JourneyIcon summary={summary} />
        <RowContent>
          <TimesAndFare summary={summary} hasDayHeading={hasDayHeading} />
          <WrappingRow>
            <VehicleLabel summary={summary} />
            <Text variant="small" weight="medium" color={timeLeft.isUrgent && !isChecking ? 'error' : 'primary'}>
              {statusText}
            </Text>
          </WrappingRow>
        </RowContent>
      </Row>
      <Divider />
      <ShortRoute summary={summary} />
      {hints.map((hint) => (
        <Hint key={hint.text} {...hint} />
      ))}
    </ListCard>
  );
});
