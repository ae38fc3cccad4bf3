import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceService } from '@/services/platform';

export const deviceService: DeviceService = {
  getTime: () => Date.now(),
  getRegionalSettings() {
    const [{ languageTag }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { locale: languageTag, timeZone: timeZone ?? 'UTC', uses24HourClock: uses24hourClock ?? true };
  },
};
