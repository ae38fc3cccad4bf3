import type { PaymentStatus } from '@landau/domain';

import { createAssignment, createDraft, createOffers, createTrip, type SeedContext } from './journey-actions';
import { sendPaymentStatus } from './operator-events';
import { ROUTES, type Route } from './routes';
import { acknowledgeNotices } from './user-client';
import { listAssignedBookings, listOfferedBookings } from './week-bookings';

const COMPLETED_JOURNEYS: [route: Route, hoursAgo: number, passengerName: string, paymentStatus: PaymentStatus][] = [
  [ROUTES.gatwickToSavoy, 23, 'Henrik Lindqvist', 'paid'],
  [ROUTES.savoyToGreenwich, 20.5, 'Grace Adeyemi', 'paid'],
  [ROUTES.albertHallToRichmond, 18.25, 'Julian Ashworth', 'disputed'],
  [ROUTES.paddingtonToCanaryWharf, 2.75, 'Mei Tanaka', 'approved'],
  [ROUTES.cityAirportToShard, 1.25, 'Oliver Bennett', 'pending'],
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
  const { owner, driver, getTimeFromNow, getTimeOnDay } = context;
  for (const booking of listAssignedBookings(context)) await createAssignment(context, booking);
  const movedJourney = await createAssignment(context, {
    ...ROUTES.canaryWharfToGatwick,
    pickup_time: getTimeFromNow(330),
    passenger_name: 'Rajiv Menon',
    passengers: 3,
    notes: 'Two large cases, child seat needed.',
  });
  const repricedJourney = await createAssignment(context, {
    ...ROUTES.heathrowToBrookStreet,
    pickup_time: getTimeOnDay(7, '16:10'),
    passenger_name: 'Nina Petrova',
    flight_number: 'VS4',
  });
  const cancelledJourney = await createAssignment(context, {
    ...ROUTES.claridgesToHeathrow,
    pickup_time: getTimeOnDay(2, '16:00'),
    passenger_name: 'George Tan',
  });
  await acknowledgeNotices(driver);

  await createAssignment(context, {
    ...ROUTES.stJohnsWoodToShard,
    pickup_time: getTimeOnDay(5, '09:00'),
    passenger_name: 'Ruth Kessler',
  });
  await owner.callFunction('updateJourney', {
    ...repricedJourney,
    journey_fields: { fare_minor: 13_500, flight_number: 'VS46' },
  });
  await owner.callFunction('cancelJourney', cancelledJourney);
  await owner.callFunction('updateJourney', {
    ...movedJourney,
    journey_fields: { pickup_time: getTimeFromNow(285), notes: 'Four large cases, child seat needed.' },
  });
}

async function seedOffers(context: SeedContext): Promise<void> {
  const { owner, driver, getTimeOnDay } = context;
  const { journey_id } = await createDraft(owner, {
    ...ROUTES.heathrowToBrookStreet,
    pickup_time: getTimeOnDay(2, '15:00'),
    passenger_name: 'Elise Moreau',
  });
  const { version } = await owner.callFunction('offerJourney', { journey_id, driver_ids: [driver.userId] });
  await owner.callFunction('updateJourney', { journey_id, version, journey_fields: { fare_minor: 9_500 } });

  for (const [booking, lifetimeMinutes] of listOfferedBookings(context))
    await createOffers(owner, [driver.userId], booking, lifetimeMinutes);
}

/** Seeds a week of offers and assigned journeys, four unacknowledged changes, and an earning in each payment status. */
export async function seedTypicalWeek(context: SeedContext): Promise<void> {
  await seedHistory(context);
  await seedAssignments(context);
  await seedOffers(context);
}
