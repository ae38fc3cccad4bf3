import { Button } from '@/components/common/button';
import { Screen } from '@/components/common/screen';
import { ScreenFooter } from '@/components/common/screen-frame';
import { DriverList } from '@/components/dispatch/driver-list';
import { DriverRow } from '@/components/dispatch/driver-row';
import { useDriverSearch } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

export function DriversScreen({ navigation }: RootScreenProps<'Drivers'>) {
  const search = useDriverSearch({ isAccessRequired: false });

  return (
    <Screen title={translate('dispatch.drivers.title')}>
      <DriverList
        search={search}
        renderDriver={(driver) => (
          <DriverRow driver={driver} onPress={() => navigation.navigate('Driver', { driverId: driver.id })} />
        )}
      />
      <ScreenFooter>
        <Button label={translate('dispatch.drivers.add')} icon="add" onPress={() => navigation.navigate('NewDriver')} />
      </ScreenFooter>
    </Screen>
  );
}
