import { ENDPOINTS, getFirstName, type ChangeNotice, type FieldChange, type JourneySummary } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { Formatter } from './formatter';
import { formatDuration, formatRoute } from './journey-text';

export interface ChangeDescription {
  label: string;
  /** Null when the values would tell the driver nothing, as with coordinates. */
  values: { oldValue: string; newValue: string } | null;
}

export interface NoticeDescription {
  title: string;
  subtitle: string;
  changes: ChangeDescription[];
}

function formatValue(
  change: FieldChange,
  value: FieldChange['new_value'],
  currency: string,
  formatter: Formatter,
): string {
  switch (change.field) {
    case 'pickup_time': {
      const isSameDay = formatter.formatDay(Number(change.old_value)) === formatter.formatDay(Number(change.new_value));
      return isSameDay ? formatter.formatTime(Number(value)) : formatter.formatDateTime(Number(value));
    }
    case 'duration_minutes':
      return formatDuration(Number(value));
    case 'fare_minor':
      return formatter.formatMoney(Number(value), currency);
    case 'passenger_name':
      return getFirstName(String(value));
    default:
      return value ? String(value) : translate('jobs.notice.noValue');
  }
}

export function describeChanges(
  { changes, journey_summary }: Pick<ChangeNotice, 'changes' | 'journey_summary'>,
  formatter: Formatter,
): ChangeDescription[] {
  const descriptions: ChangeDescription[] = [];
  for (const change of changes) {
    const { field } = change;
    if (field === 'pickup_lat' || field === 'pickup_lng' || field === 'dest_lat' || field === 'dest_lng') continue;
    const oldValue = formatValue(change, change.old_value, journey_summary.currency, formatter);
    const newValue = formatValue(change, change.new_value, journey_summary.currency, formatter);
    descriptions.push({
      label: translate(`common.fields.${field}`),
      values: oldValue === newValue ? null : { oldValue, newValue },
    });
  }

  const changedFields = new Set(changes.map(({ field }) => field));
  for (const endpoint of ENDPOINTS) {
    const hasPointMoved = changedFields.has(`${endpoint}_lat`) || changedFields.has(`${endpoint}_lng`);
    if (hasPointMoved && !changedFields.has(`${endpoint}_address`)) {
      descriptions.push({ label: translate(`jobs.notice.${endpoint}Point`), values: null });
    }
  }
  return descriptions;
}

/** `Canary Wharf to Gatwick`, with `Today, 16:00` on a line of its own, so that a wrap never splits the time. */
export function formatRouteAndTime(summary: JourneySummary, formatter: Formatter): string {
  return `${formatRoute(summary)}\n${formatter.formatDateTime(summary.pickup_time)}`;
}

export function describeNotice(notice: ChangeNotice, formatter: Formatter): NoticeDescription {
  const changes = describeChanges(notice, formatter);
  const onlyChange = changes.length === 1 ? changes[0] : undefined;
  const title = onlyChange
    ? translate('jobs.notice.fieldChanged', { field: onlyChange.label })
    : translate(`jobs.notice.${notice.cause ?? notice.notice_type}`);
  return { title, subtitle: formatRouteAndTime(notice.journey_summary, formatter), changes };
}
