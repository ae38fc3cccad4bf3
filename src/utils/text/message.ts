import type { Message } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { Formatter } from './formatter';

/** `14:30`, `Yesterday, 14:30`, `Sending…`, `14:30 · Not sent` */
export function formatMessageCaption(
  { sent_at, delivery_status }: Pick<Message, 'sent_at' | 'delivery_status'>,
  { calendar, today, formatTime, formatDateTime }: Formatter,
): string {
  if (delivery_status === 'pending') return translate('contact.messages.sending');
  const time = calendar.getWallTime(sent_at).date === today ? formatTime(sent_at) : formatDateTime(sent_at);
  return delivery_status === 'dropped' ? `${time} · ${translate('contact.messages.notSent')}` : time;
}
