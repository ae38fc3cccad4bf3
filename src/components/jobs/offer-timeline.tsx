import type { Journey, JourneySummary } from '@landau/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/conflict-text';
import { formatRoute } from '@/utils/journey-text';

import { Hint } from '../common/hint';
import { Row } from '../common/row';
import { Text } from '../common/text';

/** At the default text size. With less room than this, a route moves under its times. */
const MIN_ROUTE_WIDTH = 160;

interface OfferTimelineProps {
  summary: JourneySummary;
  schedule: Journey[];
  conflicts: Journey[];
}

/** Shows an offer between the journeys of `schedule` that are on its day or conflict with it. */
export function OfferTimeline({ summary, schedule, conflicts }: OfferTimelineProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const offerDate = formatter.calendar.getWallTime(summary.pickup_time).date;
  const isOnOfferDate = (entry: JourneySummary) => formatter.calendar.getWallTime(entry.pickup_time).date === offerDate;
  const journeys = schedule.filter((journey) => isOnOfferDate(journey) || conflicts.includes(journey));

  if (journeys.length === 0)
    return <Hint icon="checkmark-circle" color="success" text={translate('jobs.schedule.free')} />;

  const entries = [summary, ...journeys].sort((first, second) => first.pickup_time - second.pickup_time);
  return (
    <View style={styles.timeline}>
      {conflicts.length === 0 && (
        <Hint icon="checkmark-circle" color="success" text={translate('jobs.schedule.fits')} />
      )}
      {conflicts.map((conflict) => (
        <Hint key={conflict.id} icon="warning" color="warning" text={formatConflict(summary, conflict, formatter)} />
      ))}
      {entries.map((entry, index) => {
        const isOffer = entry === summary;
        const textProps = isOffer ? ({ weight: 'semibold' } as const) : ({ color: 'secondaryText' } as const);
        const formatStart = isOnOfferDate(entry) ? formatter.formatTime : formatter.formatDateTime;
        return (
          <Row key={index} accessible role="listitem">
            <View style={[styles.marker, { backgroundColor: isOffer ? colors.primaryFill : colors.border }]} />
            <View style={styles.entry}>
              <Text variant="small" {...textProps} style={styles.times}>
                {`${formatStart(entry.pickup_time)}–${formatter.formatEndTime(entry)}`}
              </Text>
              <Text variant="small" {...textProps} style={[styles.route, { flexBasis: MIN_ROUTE_WIDTH * fontScale }]}>
                {isOffer ? translate('jobs.schedule.thisOffer') : formatRoute(entry)}
              </Text>
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm },
  marker: { alignSelf: 'stretch', width: 4, minHeight: 24, borderRadius: 2 },
  entry: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  times: { minWidth: 84 },
  route: { flexGrow: 1 },
});
