import { estimateDriveMinutes, getFirstName, LIMITS } from '@landau/domain';
import { useWatch } from 'react-hook-form';

import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';
import { getInputDistanceKm } from '@/utils/dispatch/address-input';
import type { JourneyFormControl } from '@/utils/dispatch/journey-form';

import { Hint } from '../common/hint';

/** The drive between the two positions. The length of an hourly hire does not follow from it. */
export function DurationHint({ control }: { control: JourneyFormControl }) {
  const operator = useOperator();
  const [type, pickup, destination] = useWatch({ control, name: ['journey_type', 'pickup_address', 'dest_address'] });
  const distanceKm = getInputDistanceKm(pickup, destination);
  if (type === 'hourly' || distanceKm === null) return null;

  const minutes = estimateDriveMinutes(distanceKm, operator.drive_minutes_per_10_km);
  if (minutes < LIMITS.minDurationMinutes || minutes > LIMITS.maxDurationMinutes) return null;
  return <Hint icon="car-outline" text={translate('journeyForm.durationEstimate', { minutes })} />;
}

export function PassengerNameHint({ control }: { control: JourneyFormControl }) {
  const name = getFirstName(useWatch({ control, name: 'passenger_name' }));
  return name === '' ? null : <Hint icon="eye-outline" text={translate('journeyForm.nameForDriver', { name })} />;
}
