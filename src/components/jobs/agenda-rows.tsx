import { getEndTime, type Journey, type ScheduleGap } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useTimeColumnWidth } from '@/hooks/use-time-column-width';
import { translate } from '@/locales/translate';

import { Icon } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { GapLine } from '../schedule/gap-line';

/** A day of Assigned, with its span, count and total. */
export function AgendaDayHeading({ journeys }: { journeys: [Journey, ...Journey[]] }) {
  const { formatDay, formatTime, formatEndTime, formatMoney } = useFormatter();
  const [firstJourney] = journeys;
  const lastJourney = journeys.reduce((last, journey) => (getEndTime(journey) > getEndTime(last) ? journey : last));
  const totalsByCurrency = new Map<string, number>();
  for (const { currency, fare_minor } of journeys)
    totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + fare_minor);

  const detail = translate('jobs.assigned.daySummary', {
    start: formatTime(firstJourney.pickup_time),
    end: formatEndTime(lastJourney),
    count: journeys.length,
    total: [...totalsByCurrency].map(([currency, totalMinor]) => formatMoney(totalMinor, currency)).join(' + '),
  });
  return <SectionHeading title={formatDay(firstJourney.pickup_time)} detail={detail} />;
}

export function AgendaGapRow({ gap }: { gap: ScheduleGap }) {
  const timeColumnWidth = useTimeColumnWidth('heading');
  const isNarrow = useIsLayoutNarrow();

  return (
    <Row style={styles.gap}>
      <View style={{ width: isNarrow ? SPACING.xl : timeColumnWidth }}>
        <Icon
          name={gap.isConflict ? 'warning' : 'navigate-outline'}
          color={gap.isConflict ? 'warning' : 'secondaryText'}
        />
      </View>
      <RowContent>
        <GapLine gap={gap} />
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The line's 44 pt target extends into the list's separators.
  gap: { columnGap: SPACING.xs, marginVertical: -SPACING.md, paddingHorizontal: SPACING.lg },
});
