import type { App } from 'firebase-admin/app';

import { createOperator } from '../../scripts/operator-setup';
import { DEV_OPERATOR } from '../config';
import { seedDisruptedDay } from './disrupted-day';
import { createDraft, type SeedContext } from './journey-actions';
import { TEST_LOGINS, type TestLogin } from './logins';
import { seedLongestText } from './longest-text';
import { createPickupTimes } from './pickup-times';
import { ROUTES } from './routes';
import { seedTypicalWeek } from './typical-week';
import { withUserClient, type UserClient } from './user-client';

// The typical week is last, because one of its offers expires within minutes.
const DRIVER_SCENARIOS = [
  { login: TEST_LOGINS.driver3, seedWork: seedLongestText, declineReason: null },
  { login: TEST_LOGINS.driver2, seedWork: seedDisruptedDay, declineReason: 'Too far away' },
  { login: TEST_LOGINS.driver, seedWork: seedTypicalWeek, declineReason: 'Not working then' },
];

function createDriver(owner: UserClient, login: TestLogin): Promise<{ driver_id: string }> {
  return owner.callFunction('createDriver', { email: login.email, display_name: login.displayName });
}

async function seedDeclinedOffer(
  { owner, driver }: SeedContext,
  journeyId: string,
  reason: string | null,
): Promise<void> {
  const { offer_ids } = await owner.callFunction('offerJourney', {
    journey_id: journeyId,
    driver_ids: [driver.userId],
  });
  for (const offerId of offer_ids) await driver.callFunction('declineOffer', { offer_id: offerId, reason });
}

/** Creates the test logins and their work around the present time, through the functions. */
export async function seedDatabase(adminApp: App, timeZone = DEV_OPERATOR.time_zone): Promise<void> {
  const pickupTimes = createPickupTimes(Date.now(), timeZone);
  await createOperator(adminApp, {
    settings: { ...DEV_OPERATOR, time_zone: timeZone },
    owner: { email: TEST_LOGINS.owner.email, display_name: TEST_LOGINS.owner.displayName },
  });

  await withUserClient(adminApp, TEST_LOGINS.owner, async (owner) => {
    const { driver_id } = await createDriver(owner, TEST_LOGINS.unauthorised);
    await owner.callFunction('updateDriver', { driver_id, authorised: false });
    await createDriver(owner, TEST_LOGINS.driver4);

    await createDraft(owner, {
      ...ROUTES.savoyToGreenwich,
      pickup_time: pickupTimes.getTimeTomorrow(735),
      passenger_name: 'Catherine Whitmore',
      passengers: 2,
      vehicle_class: 'Luxury',
      notes: 'Return journey to be confirmed.',
    });
    const declinedJourney = await createDraft(owner, {
      ...ROUTES.gatwickToSavoy,
      pickup_time: pickupTimes.getTimeTomorrow(880),
      passenger_name: 'Diego Alvarez',
    });

    for (const { login, seedWork, declineReason } of DRIVER_SCENARIOS) {
      await createDriver(owner, login);
      await withUserClient(adminApp, login, async (driver) => {
        const context = { ...pickupTimes, owner, driver };
        await seedDeclinedOffer(context, declinedJourney.journey_id, declineReason);
        await seedWork(context);
      });
    }
  });
}
