import type { Profile } from '@landau/domain';

import { Button } from '@/components/common/button';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { ScreenFooter } from '@/components/common/screen-frame';
import { DriverRow } from '@/components/dispatch/driver-row';
import { ListHeader } from '@/components/common/list-header';
import { getNoMatchState, SearchField } from '@/components/dispatch/search-field';
import { useDriverSearch } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

export function DriversScreen({ navigation }: RootScreenProps<'Drivers'>) {
  const { matchingDrivers, error, searchText, setSearchText } = useDriverSearch();

  return (
    <Screen title={translate('dispatch.drivers.title')}>
      <LiveList<Profile>
        items={matchingDrivers}
        error={error}
        keyExtractor={(driver) => driver.id}
        renderItem={({ item: driver }) => (
          <DriverRow driver={driver} onPress={() => navigation.navigate('Driver', { driverId: driver.id })} />
        )}
        ListHeaderComponent={
          <ListHeader>
            <SearchField
              label={translate('dispatch.search.drivers.label')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </ListHeader>
        }
        emptyState={getNoMatchState('drivers')}
      />
      <ScreenFooter>
        <Button label={translate('dispatch.drivers.add')} icon="add" onPress={() => navigation.navigate('NewDriver')} />
      </ScreenFooter>
    </Screen>
  );
}
