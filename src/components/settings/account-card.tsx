import { useOperator, useProfile } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { IconDisc } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';

export function AccountCard() {
  const profile = useProfile();
  const operator = useOperator();

  return (
    <Card>
      <Row accessible>
        <IconDisc name="person" />
        <RowContent>
          <Text variant="heading">{profile.display_name}</Text>
          <Text variant="small" color="secondaryText">
            {translate(`settings.role.${profile.role}`, { operator: operator.name })}
          </Text>
          <Text variant="small" color="secondaryText">
            {profile.email}
          </Text>
        </RowContent>
      </Row>
    </Card>
  );
}
