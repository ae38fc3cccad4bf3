import { createMoneyFormatter, getShortAddress, type FieldChange, type JourneySummary } from '@landau/domain';

import type { PushJob } from '../database/server-documents';

const LOCALE = 'en-GB';
/** In code points. APNs and FCM reject a payload of over 4,096 bytes. */
const MAX_BODY_LENGTH = 500;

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
  driver_without_access: "A journey's driver has lost access",
  no_driver_near_pickup: 'Still no driver for this pickup',
  not_started: "Driver hasn't started this trip",
};
const REPLACEMENT_TITLE = 'Offer changed';

/** Notes are absent, because they can name the passenger. */
const TERM_LABELS: Record<string, string> = {
  fare_minor: 'Fare',
  pickup_time: 'Pickup time',
  duration_minutes: 'Duration',
  pickup_address: 'Pickup',
  dest_address: 'Destination',
  journey_type: 'Type',
  flight_number: 'Flight',
  passengers: 'Passengers',
  vehicle_class: 'Vehicle',
  currency: 'Currency',
} satisfies Record<Exclude<keyof JourneySummary, 'notes' | `${string}_${'lat' | 'lng'}`>, string>;

type ValueFormatter = (field: string, value: FieldChange['new_value']) => string;

function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function createValueFormatter(timeZone: string, currency: string): ValueFormatter {
  const formatMoney = createMoneyFormatter(LOCALE, currency);
  const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

  return (field, value) => {
    if (value === null) return 'None';
    switch (field) {
      case 'fare_minor':
        return formatMoney(Number(value));
      case 'pickup_time':
        return dateTimeFormat.format(Number(value));
      case 'duration_minutes':
        return formatDuration(Number(value));
      case 'pickup_address':
      case 'dest_address':
        return value === '' ? 'As directed' : getShortAddress(String(value));
      case 'journey_type':
        return value === 'hourly' ? 'Hourly hire' : 'Transfer';
      default:
        return String(value);
    }
  };
}

function formatChange({ field, old_value, new_value }: FieldChange, formatValue: ValueFormatter): string {
  const label = TERM_LABELS[field];
  if (!label) return field === 'notes' ? 'Notes changed' : 'Details changed';

  const [oldText, newText] = [formatValue(field, old_value), formatValue(field, new_value)];
  if (old_value === new_value) return `${label} changed back to ${newText}`;
  return oldText === newText ? `${label} changed` : `${label}: ${oldText} → ${newText}`;
}

function formatRoute({ pickup_address, dest_address, duration_minutes }: JourneySummary): string {
  const pickup = getShortAddress(pickup_address);
  if (dest_address === '') return `${pickup}, as directed, ${formatDuration(duration_minutes)}`;
  return `${pickup} to ${getShortAddress(dest_address)}`;
}

function truncateBody(body: string): string {
  const characters = Array.from(body);
  return characters.length > MAX_BODY_LENGTH ? `${characters.slice(0, MAX_BODY_LENGTH).join('')}…` : body;
}

/** A push shows on a locked phone, so its text comes from the summary, which does not identify the passenger. */
export function composePushText(
  pushType: PushJob['push_type'],
  { summary, changes }: { summary: JourneySummary; changes: FieldChange[] },
  timeZone: string,
) {
  const formatValue = createValueFormatter(timeZone, summary.currency);
  const title = changes.length > 0 ? REPLACEMENT_TITLE : TITLES[pushType];
  // A collapsed notification shows only the first line, so the changes lead.
  const lines = [
    ...changes.map((change) => formatChange(change, formatValue)),
    `${formatValue('pickup_time', summary.pickup_time)} · ${formatRoute(summary)}`,
  ];

  return {
    title: pushType === 'offer' ? `${title}: ${formatValue('fare_minor', summary.fare_minor)}` : title,
    body: truncateBody(lines.join('\n')),
  };
}
