import { ENDPOINTS, LatitudeSchema, type Endpoint } from '@landau/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import {
  createAddressInput,
  getInputCoordinates,
  getInputDistanceKm,
  isDistanceUnconfirmed,
  type AddressInput,
} from '@/utils/dispatch/address-input';
import type { JourneyFormControl, JourneyFormValues } from '@/utils/dispatch/journey-form';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { WrappingRow } from '../common/row';
import { Text } from '../common/text';
import { PositionButton } from './position-button';

function SwappablePosition({ endpoint, input }: { endpoint: Endpoint; input: AddressInput }) {
  const { setValue, clearErrors } = useFormContext<JourneyFormValues>();
  const coordinates = getInputCoordinates(input);
  if (!coordinates) return null;
  const { lat, lng } = coordinates;

  function swapCoordinates(): void {
    setValue(`${endpoint}_address`, createAddressInput(input.text, { lat: lng, lng: lat }), { shouldDirty: true });
    clearErrors('confirmed_distance_km');
  }

  return (
    <WrappingRow>
      <Text variant="small">{translate(`journeyForm.distance.position.${endpoint}`, coordinates)}</Text>
      {v.is(LatitudeSchema, lng) && (
        <PositionButton
          endpoint={endpoint}
          variant="outline"
          label={translate('journeyForm.distance.swap')}
          onPress={swapCoordinates}
        />
      )}
    </WrappingRow>
  );
}

/** Asks about two positions that are implausibly far apart. It renders nothing otherwise. */
export function DistanceQuestion({ control }: { control: JourneyFormControl }) {
  const { field, fieldState } = useController({ control, name: 'confirmed_distance_km' });
  const [pickup, dest] = useWatch({ control, name: ['pickup_address', 'dest_address'] });
  const distanceKm = getInputDistanceKm(pickup, dest);
  const title =
    distanceKm !== null && isDistanceUnconfirmed(distanceKm, field.value)
      ? translate('journeyForm.distance.title', { distance: Math.round(distanceKm).toLocaleString('en') })
      : null;
  useAnnouncement(title);

  if (title === null) return null;
  return (
    <Banner tone="warning" title={title} body={translate('journeyForm.distance.help')}>
      {ENDPOINTS.map((endpoint) => (
        <SwappablePosition key={endpoint} endpoint={endpoint} input={{ pickup, dest }[endpoint]} />
      ))}
      <Button
        label={translate('journeyForm.distance.confirm')}
        variant="outline"
        size="compact"
        onPress={() => field.onChange(distanceKm)}
      />
      <ErrorHint text={fieldState.error?.message} />
    </Banner>
  );
}
