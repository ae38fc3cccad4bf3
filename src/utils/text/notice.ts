import { getFirstName, isDetailField, type FieldChange, type JourneyDetails } from '@landau/domain';

import { translate } from '@/locales/translate';

import { formatDuration } from './duration';
import type { Formatter } from './formatter';

const COORDINATE_ENDPOINTS = {
  pickup_lat: 'pickup',
  pickup_lng: 'pickup',
  dest_lat: 'dest',
  dest_lng: 'dest',
} as const;

export interface ChangeDescription {
  field: string;
  label: string;
  /** Equal for a field that was changed back. Null when they would tell the driver nothing, as with coordinates. */
  values: { oldValue: string; newValue: string } | null;
}

function isCoordinateField(field: keyof JourneyDetails): field is keyof typeof COORDINATE_ENDPOINTS {
  return field in COORDINATE_ENDPOINTS;
}

function formatValue(
  change: FieldChange,
  value: FieldChange['new_value'],
  currency: string,
  formatter: Formatter,
): string {
  if (value === null || value === '') return translate('notices.noValue');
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
    case 'journey_type':
      return translate(value === 'hourly' ? 'common.journeyTypes.hourly' : 'common.journeyTypes.transfer');
    default:
      return String(value);
  }
}

/** Returns one description per label. A map point that moved with its address is not listed. */
export function describeChanges(changes: FieldChange[], currency: string, formatter: Formatter): ChangeDescription[] {
  const descriptions = changes.flatMap((change): ChangeDescription | [] => {
    const { field } = change;
    if (!isDetailField(field)) return { field, label: translate('notices.details'), values: null };
    if (isCoordinateField(field)) {
      const endpoint = COORDINATE_ENDPOINTS[field];
      const hasAddressChanged = changes.some((other) => other.field === `${endpoint}_address`);
      return hasAddressChanged ? [] : { field, label: translate(`notices.mapPoints.${endpoint}`), values: null };
    }

    const oldValue = formatValue(change, change.old_value, currency, formatter);
    const newValue = formatValue(change, change.new_value, currency, formatter);
    const isDifferenceHidden = oldValue === newValue && change.old_value !== change.new_value;
    return {
      field,
      label: translate(`common.fields.${field}`),
      values: isDifferenceHidden ? null : { oldValue, newValue },
    };
  });
  return [...new Map(descriptions.map((description) => [description.label, description])).values()];
}

/** `Fare changed from £120.00 to £95.00` */
export function formatChange({ label, values }: ChangeDescription): string {
  if (!values) return translate('notices.fieldChanged', { field: label });
  const key = values.oldValue === values.newValue ? 'notices.valueChangedBack' : 'notices.valueChanged';
  return translate(key, { field: label, ...values });
}
