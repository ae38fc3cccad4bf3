import {
  addCalendarDays,
  createMoneyFormatter,
  getEndTime,
  HOUR_MS,
  type JourneyInterval,
  type ZonedCalendar,
} from '@landau/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { translate } from '@/locales/translate';

export interface RegionalSettings {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

/** Formats times in the operator's time zone and in the phone's 12 or 24 hour style. */
export interface Formatter {
  calendar: ZonedCalendar;
  hourCycle: 'h23' | 'h12';
  /** The operator's current date, as `yyyy-MM-dd`. */
  today: string;
  /** The city that names the operator's zone, or null when the phone is in the same zone. */
  operatorZoneLabel: string | null;
  /** `14:30` */
  formatTime(timeMs: number): string;
  /** `Today`, `Tomorrow`, `Mon 11 Jan` */
  formatDay(timeMs: number): string;
  /** `Today, 14:30` */
  formatDateTime(timeMs: number): string;
  /** For use inside a sentence: `at 14:30`, `tomorrow at 06:00`, `on Mon 11 Jan at 06:00` */
  formatTimePhrase(timeMs: number): string;
  /** `09:40 today`, `06:00 on Mon 11 Jan` */
  formatTimeAndDay(timeMs: number): string;
  /** The time at which a journey ends, with its day when the time alone would be ambiguous. */
  formatEndTime(interval: JourneyInterval): string;
  formatMoney(amountMinor: number, currency: string): string;
}

interface FormatterOptions {
  calendar: ZonedCalendar;
  today: string;
  timeZone: string;
  regionalSettings: RegionalSettings;
}

export function createFormatter({ calendar, today, timeZone, regionalSettings }: FormatterOptions): Formatter {
  const { locale, uses24HourClock } = regionalSettings;
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle,
  });
  const moneyFormatters: Record<string, (amountMinor: number) => string> = {};
  const relativeDays: Record<string, 'yesterday' | 'today' | 'tomorrow'> = {
    [addCalendarDays(today, -1)]: 'yesterday',
    [today]: 'today',
    [addCalendarDays(today, 1)]: 'tomorrow',
  };
  const zoneCity = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');

  const formatTime = (timeMs: number) => timeFormat.format(timeMs);

  function formatDay(timeMs: number): string {
    const { date } = calendar.getWallTime(timeMs);
    const relativeDay = relativeDays[date];
    if (relativeDay) return translate(`common.day.${relativeDay}`);
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return format(parseISO(date), isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  }

  const formatDateTime = (timeMs: number) =>
    translate('common.dateTime', { day: formatDay(timeMs), time: formatTime(timeMs) });

  function formatPhrase(phrase: 'timePhrase' | 'timeAndDay', timeMs: number): string {
    const relativeDay = relativeDays[calendar.getWallTime(timeMs).date] ?? 'otherDay';
    return translate(`common.${phrase}.${relativeDay}`, { day: formatDay(timeMs), time: formatTime(timeMs) });
  }

  return {
    calendar,
    hourCycle,
    today,
    operatorZoneLabel: regionalSettings.timeZone === timeZone ? null : zoneCity,
    formatTime,
    formatDay,
    formatDateTime,
    formatEndTime(interval) {
      const endTimeMs = getEndTime(interval);
      return endTimeMs - interval.pickup_time < 12 * HOUR_MS ? formatTime(endTimeMs) : formatDateTime(endTimeMs);
    },
    formatTimePhrase: (timeMs) => formatPhrase('timePhrase', timeMs),
    formatTimeAndDay: (timeMs) => formatPhrase('timeAndDay', timeMs),
    formatMoney(amountMinor, currency) {
      moneyFormatters[currency] ??= createMoneyFormatter(locale, currency);
      return moneyFormatters[currency](amountMinor);
    },
  };
}
