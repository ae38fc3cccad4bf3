import { ACTIVE_STATUSES, countCharacters, LIMITS } from '@landau/domain';
import { getFirestore } from 'firebase-admin/firestore';

import { withAdminApp } from '../backend/admin-app';
import { checkBackendRunning, UsageError } from '../backend/prerequisites';
import { sendPassengerReply } from '../seed/operator-events';
import { runCommand } from './run-command';

runCommand(async () => {
  const body = process.argv.slice(2).join(' ').trim();
  if (body === '' || countCharacters(body) > LIMITS.maxMessageLength) {
    throw new UsageError(`Usage: npm run dev:reply -- "text of 1 to ${LIMITS.maxMessageLength} characters"`);
  }
  await checkBackendRunning();

  const journeys = await withAdminApp((adminApp) =>
    getFirestore(adminApp).collection('journeys').where('status', 'in', ACTIVE_STATUSES).get(),
  );
  if (journeys.empty) throw new UsageError('No trip is running: sign in as a driver and start one.');

  for (const journey of journeys.docs) {
    await sendPassengerReply(journey.id, body);
    console.log(`Replied as ${journey.get('passenger_name')}`);
  }
});
