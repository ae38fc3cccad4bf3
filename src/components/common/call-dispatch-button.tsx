import { useServices } from '@/context/services-context';
import { useOperator } from '@/hooks/use-account';
import { translate } from '@/locales/translate';
import { showToast } from '@/utils/toast';

import { Button, type ButtonProps } from './button';

export function CallDispatchButton({ variant = 'outline', flexGrow }: Pick<ButtonProps, 'variant' | 'flexGrow'>) {
  const { linking } = useServices();
  const phoneNumber = useOperator().dispatch_phone;

  function showNumber(): void {
    showToast({ title: translate('common.cannotCall'), body: translate('common.dialNumber', { phoneNumber }) });
  }

  return (
    <Button
      label={translate('common.callDispatch')}
      variant={variant}
      size="compact"
      flexGrow={flexGrow}
      onPress={() => linking.openUrl(`tel:${phoneNumber}`).catch(showNumber)}
    />
  );
}
