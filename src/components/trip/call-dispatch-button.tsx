import { useCallDispatch } from '@/hooks/use-call-dispatch';
import { translate } from '@/locales/translate';

import { Button, type ButtonProps } from '../common/button';

export function CallDispatchButton({ variant = 'outline', flexGrow }: Pick<ButtonProps, 'variant' | 'flexGrow'>) {
  const callDispatch = useCallDispatch();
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
