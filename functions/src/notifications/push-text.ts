import { createMoneyFormatter, getShortAddress } from '@landau/domain';

import type { PushJob } from '../database/server-documents';

const LOCALE = 'en-GB';

const TITLES: Record<PushJob['push_type'], string> = {
  offer: 'New offer',
  assigned: 'Journey assigned to you',
  request_declined: 'Dispatch still needs you on this journey',
  start_undone: 'Trip stopped. The journey is still yours',
  edited: 'Journey changed by dispatch',
  removed: 'Journey no longer yours',
  cancelled: 'Journey cancelled',
  reminder: 'Pickup coming up',
  message: 'New message from your passenger',
  reassignment_requested: "A driver can't do a journey",
  needs_driver: 'Journey needs a driver',
  passenger_message: 'New message from a passenger',
};

/** A push shows on a locked phone, so its text comes from the summary, which has no passenger name. */
export function composePushText({ push_type, journey_summary: summary }: PushJob, timeZone: string) {
  const pickupTime = new Intl.DateTimeFormat(LOCALE, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  }).format(summary.pickup_time);
  const fare = createMoneyFormatter(LOCALE, summary.currency)(summary.fare_minor);

  return {
    title: push_type === 'offer' ? `${TITLES.offer}: ${fare}` : TITLES[push_type],
    body: `${pickupTime} · ${getShortAddress(summary.pickup_address)} to ${getShortAddress(summary.dest_address)}`,
  };
}
