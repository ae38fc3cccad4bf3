import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Button, ButtonRow } from '@/components/common/button';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { ScreenFooter } from '@/components/common/screen-frame';
import { DispatchListRow } from '@/components/dispatch/dispatch-list-row';
import { useDispatchRows } from '@/hooks/dispatch/use-dispatch-rows';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { DispatchRow } from '@/utils/dispatch/dispatch-rows';

export function DispatchScreen() {
  const navigation = useNavigation();
  const { data: rows, error, isLoadingMore, loadMore } = useDispatchRows();
  const getDriverName = useDriverNames();
  const openJourney = useCallback(
    (journeyId: string) => navigation.navigate('DispatchJourney', { journeyId }),
    [navigation],
  );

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
      <LiveList<DispatchRow>
        items={rows}
        error={error}
        isLoadingMore={isLoadingMore}
        onEndReached={loadMore}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <DispatchListRow row={item} getDriverName={getDriverName} onOpenJourney={openJourney} />
        )}
        emptyState={{
          icon: 'calendar-outline',
          title: translate('dispatch.list.empty'),
          body: translate('dispatch.list.emptyHelp'),
        }}
      />
      <ScreenFooter>
        <Button
          label={translate('dispatch.form.newTitle')}
          icon="add"
          onPress={() => navigation.navigate('NewJourney')}
        />
      </ScreenFooter>
    </Screen>
  );
}
