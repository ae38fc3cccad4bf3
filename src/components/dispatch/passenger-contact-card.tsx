import type { Journey } from '@landau/domain';

import { createJourneyContactQuery } from '@/api-client/queries/dispatch';
import { useLiveQuery } from '@/hooks/use-live-query';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { IconDisc } from '../common/icon';
import { LabelledValue } from '../common/labelled-value';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';

export function PassengerContactCard({ journey }: { journey: Journey }) {
  const { data: contact } = useLiveQuery(createJourneyContactQuery(journey.id));

  return (
    <Card>
      <Row>
        <IconDisc name="person" />
        <RowContent>
          <LabelledValue label={translate('common.fields.passenger_name')} value={journey.passenger_name} />
          {contact && (
            <Text selectable color="secondaryText">
              {contact.passenger_phone}
            </Text>
          )}
        </RowContent>
      </Row>
    </Card>
  );
}
