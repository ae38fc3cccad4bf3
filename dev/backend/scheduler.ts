import { SECOND_MS } from '@landau/domain';

import { FUNCTIONS_URL } from '../config';
import type { RunningService } from './running-service';

const SCHEDULED_FUNCTION_NAMES = ['expireOffers', 'sendReminders', 'sendDispatchAlerts'];
const INTERVAL_MS = 30 * SECOND_MS;

async function runScheduledFunction(name: string): Promise<void> {
  // The emulator serves a scheduled function under its trigger key, `<name>-0`.
  const response = await fetch(`${FUNCTIONS_URL}/${name}-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`expected status 200, received ${response.status}`);
}

/** Stands in for Cloud Scheduler, which has no emulator. */
export function startScheduler(): RunningService {
  const interval = setInterval(() => {
    for (const name of SCHEDULED_FUNCTION_NAMES) {
      runScheduledFunction(name).catch((error: unknown) => console.error(`${name}: ${String(error)}`));
    }
  }, INTERVAL_MS);
  return { stop: async () => clearInterval(interval) };
}
