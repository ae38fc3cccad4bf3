import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button, ButtonRow } from '@/components/common/button';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { ScreenFooter } from '@/components/common/screen-frame';
import { Text } from '@/components/common/text';
import { DispatchHeading, DispatchJourneyRow } from '@/components/dispatch/dispatch-list-row';
import { ListHeader } from '@/components/common/list-header';
import { getNoMatchState, SearchField } from '@/components/dispatch/search-field';
import { useDispatchRows } from '@/hooks/dispatch/use-dispatch-rows';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { DispatchRow } from '@/utils/dispatch/dispatch-rows';

function DispatchList() {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { data: rows, error, journeyCount, isLoadingMore, loadMore } = useDispatchRows(searchText);
  const getDriverName = useDriverNames();
  const openJourney = useCallback(
    (journeyId: string) => navigation.navigate('DispatchJourney', { journeyId }),
    [navigation],
  );
  const isSearching = searchText.trim() !== '';

  function renderRow(row: DispatchRow) {
    if (row.type === 'heading') return <DispatchHeading row={row} />;
    return (
      <DispatchJourneyRow
        entry={row.entry}
        hasDayHeading={row.hasDayHeading}
        getDriverName={getDriverName}
        onOpenJourney={openJourney}
      />
    );
  }

  return (
    <LiveList<DispatchRow>
      items={rows}
      error={error}
      isLoadingMore={isLoadingMore}
      // A short list of results is always at its end, and would download the whole history.
      onEndReached={isSearching ? undefined : loadMore}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <ListHeader>
          <SearchField
            label={translate('dispatch.search.journeys.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {isSearching && rows && (
            <Text variant="small" color="secondaryText">
              {translate('dispatch.search.journeys.scope', { count: journeyCount })}
            </Text>
          )}
        </ListHeader>
      }
      emptyState={
        isSearching
          ? getNoMatchState('journeys')
          : {
              icon: 'calendar-outline',
              title: translate('dispatch.list.empty'),
              body: translate('dispatch.list.emptyHelp'),
            }
      }
    />
  );
}

export function DispatchScreen() {
  const navigation = useNavigation();

  return (
    <Screen
      type="tab"
      title={translate('common.tabs.dispatch')}
      headerAction={
        <ButtonRow>
          <Button
            label={translate('dispatch.map.title')}
            icon="map-outline"
            variant="subtle"
            size="compact"
            isCollapsible
            onPress={() => navigation.navigate('LiveMap')}
          />
          <Button
            label={translate('dispatch.drivers.title')}
            icon="people-outline"
            variant="subtle"
            size="compact"
            isCollapsible
            onPress={() => navigation.navigate('Drivers')}
          />
        </ButtonRow>
      }
    >
      <DispatchList />
      <ScreenFooter>
        <Button
          label={translate('dispatch.list.newJourney')}
          icon="add"
          onPress={() => navigation.navigate('NewJourney')}
        />
      </ScreenFooter>
    </Screen>
  );
}
