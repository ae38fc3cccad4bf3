import { randomUUID } from 'node:crypto';

import type { LocationPoint } from '@landau/domain';

import { createAssignment, createTrip, type SeedContext } from './journey-actions';
import { sendPassengerReply } from './operator-events';
import { ROUTES } from './routes';
import { acknowledgeNotices } from './user-client';

const EDGWARE_ROAD = { lat: 51.5196, lng: -0.1694 };

async function seedRunningTrip(context: SeedContext): Promise<void> {
  const { driver, getTimeFromNow } = context;
  const booking = {
    ...ROUTES.paddingtonToCanaryWharf,
    pickup_time: getTimeFromNow(15),
    passenger_name: 'Priya Sharma',
    notes: 'Arriving on the train from Bristol.',
  };
  const journeyId = await createTrip(context, booking, 'en_route_pickup');

  const point: LocationPoint = {
    ...EDGWARE_ROAD,
    id: randomUUID(),
    journey_id: journeyId,
    accuracy_m: 8,
    speed_mps: 7,
    recorded_at: Date.now(),
  };
  await driver.callFunction('ingestPoints', { points: [point] });
  await driver.callFunction('sendPassengerMessage', {
    message_id: randomUUID(),
    journey_id: journeyId,
    body: "I'm on my way, in a black Mercedes.",
  });
  await sendPassengerReply(journeyId, "Thank you. I'll come out by the Praed Street exit.");
}

async function seedScheduleProblems(context: SeedContext): Promise<void> {
  const { driver, getTimeFromNow, getTimeTomorrow } = context;
  const lateBooking = { ...ROUTES.stJohnsWoodToShard, pickup_time: getTimeFromNow(-55), passenger_name: 'Hugh Fraser' };
  await createAssignment(context, lateBooking);

  const earlierBooking = { ...ROUTES.gatwickToSavoy, pickup_time: getTimeFromNow(200), passenger_name: 'Ana Costa' };
  const overlappingBooking = {
    ...ROUTES.savoyToGreenwich,
    pickup_time: getTimeFromNow(280),
    passenger_name: 'Tom Ellis',
  };
  await createAssignment(context, earlierBooking);
  await createAssignment(context, overlappingBooking);

  const { journey_id } = await createAssignment(context, {
    ...ROUTES.heathrowToBrookStreet,
    pickup_time: getTimeTomorrow(225),
    passenger_name: 'Noah Feldman',
    passengers: 2,
  });
  await driver.callFunction('requestReassignment', { journey_id, reason: 'The car is booked in for its MOT.' });
}

async function seedNotices(context: SeedContext): Promise<void> {
  const { owner, driver, getTimeFromNow, getTimeTomorrow } = context;
  const cancelledJourney = await createAssignment(context, {
    ...ROUTES.albertHallToRichmond,
    pickup_time: getTimeFromNow(410),
    passenger_name: 'Beatrice Holt',
  });
  const removedJourney = await createAssignment(context, {
    ...ROUTES.cityAirportToShard,
    pickup_time: getTimeTomorrow(440),
    passenger_name: 'Lukas Weber',
  });
  await acknowledgeNotices(driver);

  await owner.callFunction('cancelJourney', cancelledJourney);
  await owner.callFunction('reassignJourney', { ...removedJourney, driver_id: null });
}

/** Seeds a running trip, a late start, a conflict, a reassignment request, a cancellation and a removal. */
export async function seedDisruptedDay(context: SeedContext): Promise<void> {
  await seedRunningTrip(context);
  await seedScheduleProblems(context);
  await seedNotices(context);
}
