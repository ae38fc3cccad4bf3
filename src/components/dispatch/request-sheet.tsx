import type { PropsWithChildren } from 'react';

import { useOfflineReason } from '@/hooks/dispatch/use-offline-reason';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { DisabledReason } from '../common/hint';
import { Sheet } from '../common/sheet';

interface RequestSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Makes "Go back" the main button, as `isDestructive` does. */
  isWarning?: boolean;
  /** The children must say why. */
  isDisabled?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a request is sent. It is open while mounted. */
export function RequestSheet(props: PropsWithChildren<RequestSheetProps>) {
  const offlineReason = useOfflineReason();
  const ordinaryVariant = props.isWarning ? 'outline' : 'primary';
  const confirmVariant = props.isDestructive ? 'destructive' : ordinaryVariant;

  return (
    <Sheet isOpen title={props.title} description={props.description} onClose={props.onClose}>
      {props.children}
      <DisabledReason text={offlineReason} />
      <Button
        label={props.confirmLabel}
        variant={confirmVariant}
        isDisabled={props.isDisabled || offlineReason !== null}
        onPress={props.onConfirm}
      />
      {/* Last, so that it receives the second half of a double tap on the button that opened the sheet. */}
      <Button
        label={translate('dispatch.goBack')}
        variant={confirmVariant === 'primary' ? 'outline' : 'primary'}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
