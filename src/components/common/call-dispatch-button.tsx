import { useDispatchCall } from '@/hooks/use-dispatch-call';
import { translate } from '@/locales/translate';

import { Button, type ButtonProps } from './button';

export function CallDispatchButton({ variant = 'outline', flexGrow }: Pick<ButtonProps, 'variant' | 'flexGrow'>) {
  const callDispatch = useDispatchCall();
  return (
    <Button
      label={translate('common.callDispatch')}
      variant={variant}
      size="compact"
      flexGrow={flexGrow}
      onPress={callDispatch}
    />
  );
}
