import type { Journey, NotificationContent } from '@landau/domain';

import { translate } from '@/locales/translate';
import type { Formatter } from './formatter';
import { formatRoute } from './journey';

/** The text is written ahead of its delivery, so it has no relative day and asks the driver to check for changes. */
export function composeReminder(journey: Journey, { formatTime, operatorZoneLabel }: Formatter): NotificationContent {
  const time = formatTime(journey.pickup_time);
  return {
    title:
      operatorZoneLabel === null
        ? translate('settings.reminder.title', { time })
        : translate('settings.reminder.titleWithZone', { time, city: operatorZoneLabel }),
    body: translate('settings.reminder.body', { route: formatRoute(journey) }),
    target: { type: 'reminder', journey_id: journey.id },
  };
}
