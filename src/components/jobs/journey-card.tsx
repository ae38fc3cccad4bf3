import { getEndTime, type JourneyStatus, type JourneySummary } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useTimeColumnWidth } from '@/hooks/use-time-column-width';
import { formatRowLabel, formatStatus } from '@/utils/text/journey';

import { ListCard } from '../common/card';
import { Hint, type HintProps } from '../common/hint';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { ShortRoute } from './short-route';

export interface StatusLabel {
  text: string;
  color: ColorName;
}

const STATUS_COLORS: Partial<Record<JourneyStatus, ColorName>> = {
  draft: 'secondaryText',
  assigned: 'secondaryText',
  completed: 'secondaryText',
  cancelled: 'error',
};

export function getStatusLabel(status: JourneyStatus): StatusLabel {
  return { text: formatStatus(status), color: STATUS_COLORS[status] ?? 'primary' };
}

interface JourneyCardProps {
  summary: JourneySummary & { status?: JourneyStatus };
  /** Heads the row, after its day, with `titleHint` at the other edge. */
  title?: string;
  titleHint?: HintProps;
  status: StatusLabel;
  hints?: HintProps[];
  /** Omits the day, for a row under a day heading. */
  hasDayHeading?: boolean;
  onPress(): void;
}

/**
 * The compact list row of a journey. Its times are in a column, or on a line of their own in a narrow layout and when
 * the end time has a day.
 */
export function JourneyCard(props: JourneyCardProps) {
  const { summary, title, titleHint, status, hints = [], hasDayHeading = false, onPress } = props;
  const formatter = useFormatter();
  const endText = formatter.formatEndTime(summary);
  const isStacked = useIsLayoutNarrow() || endText !== formatter.formatTime(getEndTime(summary));
  const timeColumnWidth = useTimeColumnWidth('heading');
  const isCancelled = summary.status === 'cancelled';
  const labelParts = [
    title,
    formatRowLabel(summary, formatter),
    status.text,
    titleHint?.text,
    ...hints.map((hint) => hint.text),
  ];
  const heading = [!hasDayHeading && formatter.formatDay(summary.pickup_time), title].filter(Boolean).join(' · ');

  return (
    <ListCard accessibilityLabel={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      {heading !== '' && (
        <WrappingRow>
          <Text variant="small" weight={title ? 'semibold' : 'medium'}>
            {heading}
          </Text>
          {titleHint && <Hint {...titleHint} />}
        </WrappingRow>
      )}
      <View style={[styles.body, !isStacked && styles.columns]}>
        <View style={isStacked ? styles.timeLine : { width: timeColumnWidth }}>
          <Text variant="heading">{formatter.formatTime(summary.pickup_time)}</Text>
          <Text variant="small" color="secondaryText">
            {`${isStacked ? '–' : ''}${endText}`}
          </Text>
        </View>
        <View style={[styles.details, !isStacked && styles.detailColumn]}>
          <ShortRoute summary={summary} />
          <WrappingRow>
            <Text variant="small" color="secondaryText">
              {[summary.vehicle_class, summary.flight_number, ''].filter((part) => part !== null).join(' · ')}
              <Text variant="small" weight="medium" color={status.color}>
                {status.text}
              </Text>
            </Text>
            <Text weight="semibold" color={isCancelled ? 'secondaryText' : 'text'} isStruckThrough={isCancelled}>
              {formatter.formatMoney(summary.fare_minor, summary.currency)}
            </Text>
          </WrappingRow>
        </View>
      </View>
      {hints.map((hint) => (
        <Hint key={hint.text} {...hint} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xs },
  columns: { flexDirection: 'row' },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  details: { gap: SPACING.xs },
  detailColumn: { flex: 1 },
});
