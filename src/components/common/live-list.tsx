import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/context/runtime-context';
import { useTheme } from '@/context/theme-context';
import { useRequest } from '@/hooks/use-request';
import { translate } from '@/locales/translate';

import { Banner } from './banner';
import { EmptyState, LoadingState, type EmptyStateProps } from './empty-state';

// By default FlashList keeps the scroll position, which hides a row that is inserted at the top.
const MAINTAIN_POSITION = { disabled: true };

type ForwardedProps = 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'ListHeaderComponent';

interface LiveListProps<Item> extends Pick<FlashListProps<Item>, ForwardedProps> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  hasFailed: boolean;
  isLoadingMore?: boolean;
  /** Omit it when the list's header already says that the list is empty. */
  emptyState?: EmptyStateProps;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A list of cards with pull to refresh and its loading, error and empty states. Rows are recycled, so hold no state. */
export function LiveList<Item>({ items, hasFailed, isLoadingMore, emptyState, ...listProps }: LiveListProps<Item>) {
  const { colors } = useTheme();
  const refresh = useRequest(useRuntime().connection.reconnect);

  return (
    <>
      {hasFailed && items && (
        <View style={styles.warning}>
          <Banner tone="warning" title={translate('common.listOutdated')} />
        </View>
      )}
      <FlashList
        {...listProps}
        data={items}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          items ? emptyState && <EmptyState {...emptyState} /> : <LoadingState hasFailed={hasFailed} />
        }
        ListFooterComponent={isLoadingMore ? <LoadingState hasFailed={hasFailed} /> : null}
        ListFooterComponentStyle={styles.footer}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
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
