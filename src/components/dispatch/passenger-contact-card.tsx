import type { Journey } from '@landau/domain';

import { useJourneyContact } from '@/hooks/dispatch/use-dispatch-journey';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { IconDisc } from '../common/icon';
import { LabelledValue } from '../common/labelled-value';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';

export function PassengerContactCard({ journey }: { journey: Journey }) {
  const { data: contact } = useJourneyContact(journey.id);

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
      {journey.sign_name !== null && (
        <LabelledValue label={translate('common.fields.sign_name')} value={journey.sign_name} />
      )}
    </Card>
  );
}
