import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { LiveResult } from '@/api-client/listener-registry';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import type { ToastSubject } from '@/context/toast-context';
import { useConnectionCheck } from '@/hooks/use-connection';
import { useSubjectsInView } from '@/hooks/use-toast';
import { translate } from '@/locales/translate';

import { Banner } from './banner';
import { EmptyState, LoadingState, type EmptyStateProps } from './empty-state';
import { ListCell } from './list-cell';

// By default FlashList keeps the scroll position, which hides a row that is inserted at the top.
const MAINTAIN_POSITION = { disabled: true };
// FlashList's viewability timer indexes `data`, also after it has become undefined.
const NO_ITEMS: never[] = [];

type ForwardedProps =
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'onScrollBeginDrag'
  | 'viewabilityConfig'
  | 'onViewableItemsChanged';

interface LiveListProps<Item> extends Pick<FlashListProps<Item>, ForwardedProps> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  error: LiveResult<unknown>['error'];
  isLoadingMore?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
  footer?: ReactElement;
  /** What a row shows, and so needs no toast while the row is in view. */
  listSubjects?(item: Item): ToastSubject[];
  /** Omit it when the list's header already says that the list is empty. */
  emptyState?: EmptyStateProps;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** Says that a list is out of date or lacks an item. It renders nothing without `error`. */
export function ListWarning({ error }: Pick<LiveResult<unknown>, 'error'>) {
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      title={translate(error === 'incomplete' ? 'common.listIncomplete' : 'common.listOutdated')}
    />
  );
}

/** A list of cards with pull to refresh and its loading, error and empty states. Rows are recycled, so hold no state. */
export function LiveList<Item>(props: LiveListProps<Item>) {
  const { items, error, isLoadingMore, emptyState, ref, footer, listSubjects, ...listProps } = props;
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const { colors } = useTheme();
  const refresh = useConnectionCheck();
  const hasFailed = error !== undefined;

  useSubjectsInView((subject) => {
    if (!listSubjects || !items?.length || !listRef.current) return false;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // The last visible row is usually cut off, unless the list ends with it.
    const visibleItems = items.slice(startIndex, endIndex === items.length - 1 ? undefined : endIndex);
    return visibleItems.flatMap(listSubjects).includes(subject);
  });

  return (
    <>
      {hasFailed && items && (
        <View style={styles.warning}>
          <ListWarning error={error} />
        </View>
      )}
      <FlashList
        {...listProps}
        ref={listRef}
        data={items ?? NO_ITEMS}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          items ? emptyState && <EmptyState {...emptyState} /> : <LoadingState hasFailed={hasFailed} />
        }
        ListFooterComponent={isLoadingMore ? <LoadingState hasFailed={hasFailed} /> : footer}
        ListFooterComponentStyle={styles.footer}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.mutate}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  separator: { height: SPACING.md },
  warning: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
