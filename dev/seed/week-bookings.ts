import type { Booking } from './journey-actions';
import type { PickupTimes } from './pickup-times';
import { ROUTES, type Route } from './routes';

type BookingRow = [pickupTimeMs: number, route: Route, passengerName: string, fields?: Partial<Booking>];

function createBooking([pickup_time, route, passenger_name, fields]: BookingRow): Booking {
  return { ...route, pickup_time, passenger_name, ...fields };
}

/** The assigned journeys that no change notice is about. */
export function listAssignedBookings({ getTimeFromNow, getTimeOnDay }: PickupTimes): Booking[] {
  const rows: BookingRow[] = [
    [
      getTimeFromNow(55),
      ROUTES.belgraviaToCityAirport,
      'Amara Okafor',
      { sign_name: 'Ms Okafor', notes: 'Ring the top bell. Hand luggage only.' },
    ],
    [getTimeOnDay(1, '09:30'), ROUTES.claridgesToHeathrow, 'Isabelle Laurent'],
    [getTimeOnDay(1, '14:30'), ROUTES.stPancrasToRichmond, 'Peter Nakamura'],
    [getTimeOnDay(1, '22:30'), ROUTES.operaHouseToWeybridge, 'Helen Marsh', { passengers: 2 }],
    [getTimeOnDay(3, '07:00'), ROUTES.claridgesToHeathrow, 'Samuel Boateng'],
    [getTimeOnDay(3, '13:00'), ROUTES.paddingtonToCanaryWharf, 'Ingrid Solberg'],
    [getTimeOnDay(3, '17:45'), ROUTES.cityAirportToShard, 'Marco Bellini', { flight_number: 'LX456' }],
    [getTimeOnDay(4, '12:15'), ROUTES.savoyToGreenwich, 'Judith Crane', { passengers: 3 }],
    [
      getTimeOnDay(5, '15:20'),
      ROUTES.gatwickToSavoy,
      'Omar Siddiqui',
      { flight_number: 'EK15', sign_name: 'Mr Siddiqui' },
    ],
    [getTimeOnDay(6, '10:00'), ROUTES.connaughtHire, 'Victoria Lang', { vehicle_class: 'Luxury' }],
    [getTimeOnDay(8, '06:30'), ROUTES.hollandParkToFarnborough, 'Anton Reiss'],
    [getTimeOnDay(10, '18:00'), ROUTES.albertHallToRichmond, 'Clara Whitfield'],
  ];
  return rows.map(createBooking);
}

/** Offers that show each schedule verdict. The last one is the first to expire. */
export function listOfferedBookings({
  getTimeFromNow,
  getTimeOnDay,
}: PickupTimes): [booking: Booking, lifetimeMinutes: number][] {
  const arrival = { flight_number: 'BA178', passengers: 2, notes: 'Meet in arrivals. Three large cases.' };
  const rows: [lifetimeMinutes: number, ...BookingRow][] = [
    [
      200,
      getTimeOnDay(1, '06:00'),
      ROUTES.hollandParkToFarnborough,
      'Layla Haddad',
      { passengers: 5, vehicle_class: 'MPV' },
    ],
    [240, getTimeOnDay(1, '10:50'), ROUTES.heathrowToBrookStreet, 'Daniel Roth', { flight_number: 'AA100' }],
    [180, getTimeOnDay(2, '04:30'), ROUTES.hampsteadToStansted, 'Fiona Gallagher'],
    [660, getTimeOnDay(3, '08:30'), ROUTES.gatwickToSavoy, 'Jorge Pereira', { flight_number: 'TP1336' }],
    [660, getTimeOnDay(3, '10:30'), ROUTES.hampsteadToStansted, 'Alice Winter'],
    [660, getTimeOnDay(3, '13:15'), ROUTES.albertHallToRichmond, 'Robert Vane'],
    [660, getTimeOnDay(3, '20:00'), ROUTES.savoyToGreenwich, 'Sunita Rao'],
    [720, getTimeOnDay(4, '07:30'), ROUTES.curzonStreetToManchester, 'Edward Pryce'],
    [720, getTimeOnDay(4, '16:00'), ROUTES.canaryWharfToGatwick, 'Hana Kobayashi'],
    [720, getTimeOnDay(5, '19:00'), ROUTES.stPancrasToRichmond, 'Lucien Faure'],
    [720, getTimeOnDay(6, '17:00'), ROUTES.belgraviaToCityAirport, 'Miriam Adler'],
    [720, getTimeOnDay(7, '09:15'), ROUTES.paddingtonToCanaryWharf, 'Owen Price'],
    [720, getTimeOnDay(7, '09:30'), ROUTES.stJohnsWoodToShard, 'Tessa Moore'],
    [720, getTimeOnDay(9, '11:00'), ROUTES.claridgesToHeathrow, 'Karim Nasser'],
    [30, getTimeFromNow(195), ROUTES.heathrowToBrookStreet, 'William Chen', arrival],
    [5, getTimeFromNow(480), ROUTES.connaughtHire, 'Margot Delacroix', { vehicle_class: 'Luxury' }],
  ];
  return rows.map(([lifetimeMinutes, ...row]) => [createBooking(row), lifetimeMinutes]);
}
