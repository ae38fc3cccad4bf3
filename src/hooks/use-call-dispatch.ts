import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { useOperator } from './use-account';

export function useCallDispatch(): () => void {
  const { linking } = useServices();
  const phoneNumber = useOperator().dispatch_phone;

  return () => {
    linking
      .openUrl(`tel:${phoneNumber}`)
      .catch(() =>
        showToast({ title: translate('common.cannotCall'), body: translate('common.dialNumber', { phoneNumber }) }),
      );
  };
}
