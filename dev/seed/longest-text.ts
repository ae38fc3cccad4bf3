import { LIMITS } from '@landau/domain';

import { createAssignment, createOffers, type SeedContext } from './journey-actions';
import { ROUTES } from './routes';

/** Repeats `text` to exactly `length` characters. The last is a full stop, because the server trims a trailing space. */
function repeatToLength(text: string, length: number): string {
  return `${''.padEnd(length - 1, text)}.`;
}

const LONGEST_BOOKING = {
  ...ROUTES.hollandParkToFarnborough,
  pickup_address: repeatToLength(
    "The tradesmen's entrance behind the Ambassador's residence at the north end of Holland Park Mews, Royal Borough of Kensington and Chelsea, London W11 3RZ, ",
    LIMITS.maxAddressLength,
  ),
  dest_address: repeatToLength(
    'Farnborough Airport private aviation terminal by way of the security gatehouse on Ively Road, Borough of Rushmoor, Hampshire GU14 6XA, ',
    LIMITS.maxAddressLength,
  ),
  passenger_name: repeatToLength('Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley ', LIMITS.maxNameLength),
  notes: repeatToLength(
    'The orchestra travels in convoy, and the instruments stay with their players. Report to the tour manager before loading, and keep the cabin at 20 °C.\n',
    LIMITS.maxNotesLength,
  ),
  passengers: LIMITS.maxPassengers,
  duration_minutes: LIMITS.maxDurationMinutes,
  fare_minor: LIMITS.maxFareMinor,
};

/** Seeds one offer and one assigned journey, with each text and number at its upper limit. */
export async function seedLongestText(context: SeedContext): Promise<void> {
  const { owner, driver, getTimeFromNow, getTimeTomorrow } = context;
  await createAssignment(context, { ...LONGEST_BOOKING, pickup_time: getTimeFromNow(80) });
  await createOffers(owner, [driver.userId], { ...LONGEST_BOOKING, pickup_time: getTimeTomorrow(285) }, 8 * 60);
}
