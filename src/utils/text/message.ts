import type { Message } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { Formatter } from './formatter';

/** `14:30`, `Yesterday, 14:30`, `Sending…`, `14:30 · May not have arrived` */
export function formatMessageCaption(
  { sent_at, delivery_status }: Pick<Message, 'sent_at' | 'delivery_status'>,
  { calendar, today, formatTime, formatDateTime }: Formatter,
): string {
  if (delivery_status === 'pending') return translate('contact.messages.sending');
  const time = calendar.getWallTime(sent_at).date === today ? formatTime(sent_at) : formatDateTime(sent_at);
  // The passenger channel can have taken a dropped message in an attempt that timed out.
  return delivery_status === 'dropped' ? `${time} · ${translate('contact.messages.unconfirmed')}` : time;
}

/** `1 message not sent`, `2 messages may not have arrived` */
export function formatFailedMessageCount(messages: { isOutcomeUnknown?: boolean }[]): string {
  const key = messages.some(({ isOutcomeUnknown }) => isOutcomeUnknown) ? 'unconfirmedCount' : 'count';
  return translate(`contact.unsent.${key}`, { count: messages.length });
}
