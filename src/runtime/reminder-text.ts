import type { Journey, NotificationContent } from '@landau/domain';

import { translate } from '@/locales/translate';
import type { Formatter } from '@/utils/formatter';
import { formatRoute } from '@/utils/journey-text';

/** The text is written ahead of its delivery, so it has no relative day and asks the driver to check for changes. */
export function composeReminder(journey: Journey, { formatTime, foreignZoneName }: Formatter): NotificationContent {
  const time = formatTime(journey.pickup_time);
  return {
    title:
      foreignZoneName === null
        ? translate('settings.reminder.title', { time })
        : translate('settings.reminder.titleWithZone', { time, city: foreignZoneName }),
    body: translate('settings.reminder.body', { route: formatRoute(journey) }),
    target: { type: 'reminder', journey_id: journey.id },
  };
}
