import { randomInt } from 'node:crypto';

import { getShortAddress } from '@landau/domain';
import { getFirestore } from 'firebase-admin/firestore';

import { withAdminApp } from '../backend/admin-app';
import { checkBackendRunning } from '../backend/prerequisites';
import { createOffers, type Booking } from '../seed/journey-actions';
import { TEST_LOGINS } from '../seed/logins';
import { createPickupTimes } from '../seed/pickup-times';
import { ROUTES } from '../seed/routes';
import { withUserClient } from '../seed/user-client';
import { runCommand } from './run-command';

function createRandomBooking(): Booking {
  const routes = Object.values(ROUTES);
  return {
    ...routes[randomInt(routes.length)]!,
    pickup_time: createPickupTimes(Date.now()).getTimeTomorrow(15 * randomInt(16, 56)),
    passenger_name: 'Freya Sinclair',
    passengers: randomInt(1, 4),
  };
}

runCommand(async () => {
  await checkBackendRunning();
  await withAdminApp((adminApp) =>
    withUserClient(adminApp, TEST_LOGINS.owner, async (owner) => {
      const profiles = getFirestore(adminApp).collection('profiles');
      const drivers = await profiles.where('role', '==', 'driver').where('authorised', '==', true).get();
      const driverIds = drivers.docs.map((driver) => driver.id);
      const booking = createRandomBooking();
      await createOffers(owner, driverIds, booking);
      const routeName = `${getShortAddress(booking.pickup_address)} to ${getShortAddress(booking.dest_address)}`;
      console.log(`Sent ${driverIds.length} drivers an offer for tomorrow: ${routeName}`);
    }),
  );
});
