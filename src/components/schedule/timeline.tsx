import {
  compareScheduleEntries,
  getExpectedEndTime,
  getScheduleGap,
  getShortAddress,
  type ScheduleEntry,
  type ScheduleParameters,
} from '@landau/domain';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useTheme } from '@/context/theme-context';
import { useTimeColumnWidth } from '@/hooks/use-time-column-width';
import { translate } from '@/locales/translate';
import { formatHire } from '@/utils/text/journey';

import { Text } from '../common/text';
import { GapLine } from './gap-line';

/** A journey has a bar of `barColor`. What lies between journeys has a thin line. */
function TimelineRow({ times, barColor, children }: PropsWithChildren<{ times?: ReactNode; barColor?: ColorName }>) {
  const { colors } = useTheme();
  const width = useTimeColumnWidth('small');

  return (
    <View accessible={barColor !== undefined} style={styles.row}>
      <View style={{ width }}>{times}</View>
      <View style={[barColor ? styles.bar : styles.line, { backgroundColor: colors[barColor ?? 'controlBorder'] }]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function EntryRow({ entry, offer, nowMs }: { entry: ScheduleEntry; offer: ScheduleEntry; nowMs: number }) {
  const { formatTime, formatDay } = useFormatter();
  const isOffer = entry === offer;
  const textProps = { variant: 'small', color: isOffer ? 'text' : 'secondaryText' } as const;
  const weight = isOffer ? 'semibold' : 'regular';
  const day = formatDay(entry.pickup_time);
  const pickup = getShortAddress(entry.pickup_address);
  const title = day === formatDay(offer.pickup_time) ? pickup : `${day} · ${pickup}`;
  const destination = getShortAddress(entry.dest_address);

  return (
    <TimelineRow
      barColor={isOffer ? 'primaryFill' : 'controlBorder'}
      times={
        <>
          <Text {...textProps} weight={weight}>
            {formatTime(entry.pickup_time)}
          </Text>
          <Text {...textProps}>{formatTime(getExpectedEndTime(entry, nowMs))}</Text>
        </>
      }
    >
      <Text {...textProps} weight={weight} numberOfLines={2}>
        {isOffer ? translate('schedule.thisOffer') : title}
      </Text>
      <Text {...textProps} numberOfLines={2}>
        {destination === ''
          ? formatHire(entry)
          : translate(isOffer ? 'schedule.endsAt' : 'schedule.goesTo', { destination })}
      </Text>
    </TimelineRow>
  );
}

function OmittedRow({ position, count }: { position: 'earlier' | 'later'; count: number }) {
  if (count === 0) return null;
  return (
    <TimelineRow>
      <Text variant="small" weight="medium" color="secondaryText" style={styles.omitted}>
        {translate(`schedule.${position}Journeys`, { count })}
      </Text>
    </TimelineRow>
  );
}

interface TimelineProps {
  offer: ScheduleEntry;
  journeys: ScheduleEntry[];
  /** The journeys of the offer's shift. Those that are not in `journeys` are only counted. */
  shiftEntries?: ScheduleEntry[];
  parameters: ScheduleParameters;
}

/** Shows `offer` among `journeys` in the order of driving, with each gap. */
export function Timeline({ offer, journeys, shiftEntries = [], parameters }: TimelineProps) {
  const entries = [...journeys, offer].sort(compareScheduleEntries);
  const omittedEntries = shiftEntries.filter((entry) => !entries.includes(entry));
  const laterCount = omittedEntries.filter((entry) => entry.pickup_time > offer.pickup_time).length;

  return (
    <View>
      <OmittedRow position="earlier" count={omittedEntries.length - laterCount} />
      {entries.map((entry, index) => {
        const previousEntry = entries[index - 1];
        return (
          <Fragment key={entry.id}>
            {previousEntry && (
              <TimelineRow>
                <GapLine gap={getScheduleGap(entry, previousEntry, parameters)} />
              </TimelineRow>
            )}
            <EntryRow entry={entry} offer={offer} nowMs={parameters.nowMs} />
          </Fragment>
        );
      })}
      <OmittedRow position="later" count={laterCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  bar: { width: 4, borderRadius: 2 },
  line: { width: 1, marginHorizontal: 1.5, marginVertical: SPACING.xs },
  content: { flex: 1, paddingLeft: SPACING.xs },
  omitted: { paddingVertical: SPACING.sm },
});
