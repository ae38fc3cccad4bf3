import { getFirstName, type Journey } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { Card } from '../common/card';
import { IconDisc } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { PassengerContact } from './passenger-contact';

export function PassengerCard({ journey }: { journey: Journey }) {
  const { sign_name: signName, flight_number: flightNumber } = journey;
  const navigation = useNavigation();
  const details = [
    signName && translate('trip.sign', { signName }),
    flightNumber && translate('common.flight', { flightNumber }),
  ].filter(Boolean);

  return (
    <Card>
      <Row accessible>
        <IconDisc name="person" size={40} />
        <RowContent>
          <Text weight="medium">{getFirstName(journey.passenger_name)}</Text>
          {details.length > 0 && (
            <Text variant="small" color="secondaryText">
              {details.join(' · ')}
            </Text>
          )}
        </RowContent>
      </Row>
      <PassengerContact journey={journey}>
        {signName !== null && (
          <Button
            label={translate('trip.nameSign')}
            icon="tablet-landscape"
            variant="soft"
            size="compact"
            flexGrow={1}
            onPress={() => navigation.navigate('NameSign', { journeyId: journey.id })}
          />
        )}
      </PassengerContact>
    </Card>
  );
}
