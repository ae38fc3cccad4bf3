import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsMotionReduced } from '@/context/reduced-motion-context';
import type { AssignedRow } from '@/utils/assigned-rows';

/** A row of which only the bottom edge shows does not select its day. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20 };

/** Scrolls Assigned to a day or to the journey of `target`, and reports the day that it shows. */
export function useAgendaScroll(rows: AssignedRow[] = [], target: { journeyId?: string } | undefined) {
  const listRef = useRef<FlashListRef<AssignedRow>>(null);
  const isMotionReduced = useIsMotionReduced();
  const [topIndex, setTopIndex] = useState(0);
  // The last days cannot reach the top of the list, so a chosen day stays selected until the rows move.
  const [chosenDate, setChosenDate] = useState<string>();
  const layoutKey = rows.map(({ key }) => key).join();
  const [previousLayoutKey, setPreviousLayoutKey] = useState(layoutKey);
  if (layoutKey !== previousLayoutKey) {
    setPreviousLayoutKey(layoutKey);
    setChosenDate(undefined);
  }

  const targetIndex = rows.findIndex((row) => row.type === 'journey' && row.journey.id === target?.journeyId);
  const hasTargetRow = targetIndex !== -1;

  const scrollToTarget = useEffectEvent(() => {
    const { date } = rows[targetIndex] ?? {};
    // The row above is the journey's day heading, or the drive to it.
    void listRef.current?.scrollToIndex({ index: Math.max(0, targetIndex - 1) }).then(() => setChosenDate(date));
  });
  useEffect(() => {
    if (hasTargetRow) scrollToTarget();
  }, [target, hasTargetRow]);

  return {
    selectedDate: chosenDate ?? rows.slice(topIndex).find(({ date }) => date)?.date,
    scrollToDate(date: string) {
      setChosenDate(date);
      void listRef.current?.scrollToIndex({
        index: rows.findIndex((row) => row.date === date),
        animated: !isMotionReduced,
      });
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onScrollBeginDrag: () => setChosenDate(undefined),
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken<AssignedRow>[] }) =>
        setTopIndex(viewableItems[0]?.index ?? 0),
    },
  };
}
