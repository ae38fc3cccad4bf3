import type { Profile } from '@landau/domain';

import { translate } from '@/locales/translate';

import { ListCard } from '../common/card';
import { IconDisc } from '../common/icon';
import { Row, RowContent, WrappingRow } from '../common/row';
import { Text } from '../common/text';

export function DriverRow({ driver, onPress }: { driver: Profile; onPress(): void }) {
  const access = translate(`dispatch.drivers.access.${driver.authorised ? driver.role : 'none'}`);

  return (
    <ListCard accessibilityLabel={[driver.display_name, access, driver.email].join(', ')} onPress={onPress}>
      <Row>
        <IconDisc name={driver.authorised ? 'person' : 'lock-closed'} />
        <RowContent>
          <WrappingRow>
            <Text weight="semibold">{driver.display_name}</Text>
            <Text variant="small" weight="medium" color={driver.authorised ? 'secondaryText' : 'error'}>
              {access}
            </Text>
          </WrappingRow>
          <Text variant="small" color="secondaryText">
            {driver.email}
          </Text>
        </RowContent>
      </Row>
    </ListCard>
  );
}
