import type { ConfirmedAction } from '@/hooks/dispatch/use-confirmed-actions';
import { useDriverNames } from '@/hooks/dispatch/use-drivers';
import { translate, type TranslationKey } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';

import { RequestSheet } from './request-sheet';

function getDescriptionKey(action: ConfirmedAction): TranslationKey {
  switch (action.type) {
    case 'advance':
      return action.stage === 'completed' ? 'dispatch.advance.completeHelp' : 'dispatch.advance.help';
    case 'cancel':
      return action.journey.driver_id === null ? 'dispatch.cancel.unassignedHelp' : 'dispatch.cancel.assignedHelp';
    case 'delete':
      return 'dispatch.delete.help';
  }
}

interface ConfirmedActionSheetProps {
  action: ConfirmedAction;
  onConfirm(action: ConfirmedAction): void;
  onClose(): void;
}

export function ConfirmedActionSheet({ action, onConfirm, onClose }: ConfirmedActionSheetProps) {
  const getDriverName = useDriverNames();
  const titleValues = action.type === 'advance' ? { stage: formatStatus(action.stage) } : undefined;

  return (
    <RequestSheet
      title={translate(`dispatch.${action.type}.title`, titleValues)}
      description={translate(getDescriptionKey(action), { name: getDriverName(action.journey.driver_id) })}
      confirmLabel={translate(`dispatch.${action.type}.confirm`)}
      isDestructive={action.type !== 'advance'}
      onConfirm={() => onConfirm(action)}
      onClose={onClose}
    />
  );
}
