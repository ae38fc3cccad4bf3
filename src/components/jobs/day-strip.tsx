import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';
import type { StripDay } from '@/utils/strip-days';

import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

const VISIBLE_DAY_COUNT = 7;
const MAX_DOT_COUNT = 5;

interface DayCellProps {
  day: StripDay;
  width: number;
  isSelected: boolean;
  /** Names the month in place of the weekday. */
  startsMonth: boolean;
  onPress(): void;
}

function DayCell({ day: { date, journeyCount }, width, isSelected, startsMonth, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const day = parseISO(date);
  const numberColor = journeyCount === 0 ? 'secondaryText' : 'text';

  return (
    <Touchable
      aria-label={translate('jobs.assigned.stripDay', { day: format(day, 'EEEE d MMMM'), count: journeyCount })}
      aria-selected={isSelected}
      disabled={journeyCount === 0}
      onPress={onPress}
      style={[styles.cell, { width }, isSelected && { backgroundColor: colors.primaryFill }]}
    >
      <Text
        variant="caption"
        weight={startsMonth ? 'semibold' : 'regular'}
        color={isSelected ? 'onPrimaryFill' : 'secondaryText'}
      >
        {format(day, startsMonth ? 'MMM' : 'EEE')}
      </Text>
      <Text weight="semibold" color={isSelected ? 'onPrimaryFill' : numberColor}>
        {day.getDate()}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(journeyCount, MAX_DOT_COUNT) }, (_item, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimaryFill : colors.primary }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

interface DayStripProps {
  days: StripDay[];
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

/** One cell per day, with a dot for each journey. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const listRef = useRef<FlatList<StripDay>>(null);
  const isMotionReduced = useIsMotionReduced();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = Math.max((width - 2 * SPACING.lg) / VISIBLE_DAY_COUNT, MIN_TARGET_SIZE, 36 * fontScale);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedOffset = Math.max(0, SPACING.lg + (selectedIndex + 0.5) * cellWidth - width / 2);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: selectedOffset, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={days}
      extraData={selectedDate}
      keyExtractor={({ date }) => date}
      getItemLayout={(_days, index) => ({ index, length: cellWidth, offset: SPACING.lg + index * cellWidth })}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <DayCell
          day={item}
          width={cellWidth}
          isSelected={item.date === selectedDate}
          startsMonth={index > 0 && days[index - 1]?.date.slice(0, 7) !== item.date.slice(0, 7)}
          onPress={() => onSelect(item.date)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
  cell: { alignItems: 'center', paddingVertical: SPACING.xs + 2, borderRadius: RADIUS.detailCard },
  dots: { flexDirection: 'row', gap: 2, height: 4, marginTop: 2 },
  dot: { width: 4, borderRadius: 2 },
});
