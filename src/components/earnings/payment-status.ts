import type { PaymentStatus } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { HintProps } from '../common/hint';

const STATUS_STYLES: Record<PaymentStatus, Omit<HintProps, 'text'>> = {
  pending: { icon: 'time-outline', color: 'secondaryText' },
  approved: { icon: 'checkmark-circle-outline', color: 'primary' },
  paid: { icon: 'checkmark-circle', color: 'success' },
  disputed: { icon: 'alert-circle', color: 'error' },
};

export function getPaymentStatusHint(status: PaymentStatus): HintProps {
  return { ...STATUS_STYLES[status], text: translate(`earnings.status.${status}`) };
}
