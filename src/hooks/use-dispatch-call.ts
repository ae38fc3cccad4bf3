import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { useOperator } from './use-account';

/** Returns a function that dials dispatch. */
export function useDispatchCall(): () => void {
  const { linking } = useServices();
  const phoneNumber = useOperator().dispatch_phone;

  function showNumber(): void {
    showToast({ title: translate('common.cannotCall'), body: translate('common.dialNumber', { phoneNumber }) });
  }
  return () => void linking.openUrl(`tel:${phoneNumber}`).catch(showNumber);
}
