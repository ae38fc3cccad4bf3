import type { PaymentStatus } from '@landau/domain';

import { createAssignment, createOffers, createTrip, type SeedContext } from './journey-actions';
import { sendPaymentStatus } from './operator-events';
import { ROUTES, type Route } from './routes';
import { acknowledgeNotices } from './user-client';

const COMPLETED_JOURNEYS: [route: Route, hoursAgo: number, passengerName: string, paymentStatus: PaymentStatus][] = [
  [ROUTES.gatwickToSavoy, 23, 'Henrik Lindqvist', 'paid'],
  [ROUTES.savoyToGreenwich, 20.5, 'Grace Adeyemi', 'paid'],
  [ROUTES.albertHallToRichmond, 18.25, 'Julian Ashworth', 'disputed'],
  [ROUTES.paddingtonToCanaryWharf, 4.5, 'Mei Tanaka', 'approved'],
  [ROUTES.cityAirportToShard, 2.25, 'Oliver Bennett', 'pending'],
];

async function seedHistory(context: SeedContext): Promise<void> {
  const { owner, getTimeFromNow } = context;
  for (const [route, hoursAgo, passengerName, paymentStatus] of COMPLETED_JOURNEYS) {
    const booking = { ...route, pickup_time: getTimeFromNow(-hoursAgo * 60), passenger_name: passengerName };
    const journeyId = await createTrip(context, booking, 'completed');
    await sendPaymentStatus(journeyId, paymentStatus);
  }

  const cancelledJourney = await createAssignment(context, {
    ...ROUTES.stJohnsWoodToShard,
    pickup_time: getTimeFromNow(-380),
    passenger_name: 'Charlotte Reid',
  });
  await owner.callFunction('cancelJourney', cancelledJourney);
}

async function seedAssignments(context: SeedContext): Promise<void> {
  const { owner, driver, getTimeFromNow, getTimeTomorrow } = context;
  await createAssignment(context, {
    ...ROUTES.belgraviaToCityAirport,
    pickup_time: getTimeFromNow(55),
    passenger_name: 'Amara Okafor',
    notes: 'Ring the top bell. Hand luggage only.',
  });
  const movedJourney = await createAssignment(context, {
    ...ROUTES.canaryWharfToGatwick,
    pickup_time: getTimeFromNow(330),
    passenger_name: 'Rajiv Menon',
    passengers: 3,
  });
  await createAssignment(context, {
    ...ROUTES.claridgesToHeathrow,
    pickup_time: getTimeTomorrow(150),
    passenger_name: 'Isabelle Laurent',
  });
  await acknowledgeNotices(driver);

  await owner.callFunction('updateJourney', { ...movedJourney, journey_fields: { pickup_time: getTimeFromNow(285) } });
}

async function seedOffers({ owner, driver, getTimeFromNow, getTimeTomorrow }: SeedContext): Promise<void> {
  // Ends 20 minutes before the moved pickup at Canary Wharf.
  const conflictingBooking = {
    ...ROUTES.heathrowToBrookStreet,
    pickup_time: getTimeFromNow(195),
    passenger_name: 'William Chen',
    passengers: 2,
    notes: 'Meet in arrivals. Three large cases.',
  };
  const expiringBooking = {
    ...ROUTES.stPancrasToRichmond,
    pickup_time: getTimeFromNow(450),
    passenger_name: 'Margot Delacroix',
    vehicle_class: 'Luxury',
  };
  const tomorrowBooking = {
    ...ROUTES.hollandParkToFarnborough,
    pickup_time: getTimeTomorrow(0),
    passenger_name: 'Layla Haddad',
    passengers: 5,
    vehicle_class: 'MPV',
  };
  await createOffers(owner, [driver.userId], conflictingBooking);
  await createOffers(owner, [driver.userId], tomorrowBooking, 200);
  await createOffers(owner, [driver.userId], expiringBooking, 5);
}

/** Seeds offers, assigned journeys with one unacknowledged change, and an earning in each payment status. */
export async function seedTypicalDay(context: SeedContext): Promise<void> {
  await seedHistory(context);
  await seedAssignments(context);
  await seedOffers(context);
}
