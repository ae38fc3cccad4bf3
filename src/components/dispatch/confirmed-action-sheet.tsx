import { isActiveStatus, type Journey } from '@landau/domain';

import type { ConfirmedAction } from '@/hooks/dispatch/use-confirmed-actions';
import { useDriverNames, useNoticeDeliveryTexts } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';

import { Banner } from '../common/banner';
import { RequestSheet } from './request-sheet';

function CancellationSheet({ journey, ...handlers }: { journey: Journey; onConfirm(): void; onClose(): void }) {
  const { status } = journey;
  const deliveryTexts = useNoticeDeliveryTexts([journey.driver_id]);
  const effectTexts = status === 'offered' ? [translate('dispatch.cancel.offersHelp')] : deliveryTexts;

  return (
    <RequestSheet
      {...handlers}
      title={translate('dispatch.cancel.title')}
      description={[...effectTexts, translate('dispatch.cancel.help')].join(' ')}
      confirmLabel={translate('dispatch.cancel.confirm')}
      isDestructive
    >
      {isActiveStatus(status) && (
        <Banner
          tone="warning"
          title={translate(status === 'on_board' ? 'dispatch.journey.onBoard' : 'dispatch.journey.started')}
          body={translate('dispatch.cancel.startedHelp')}
        />
      )}
    </RequestSheet>
  );
}

interface ConfirmedActionSheetProps {
  action: ConfirmedAction;
  onConfirm(action: ConfirmedAction): void;
  onClose(): void;
}

export function ConfirmedActionSheet({ action, onConfirm, onClose }: ConfirmedActionSheetProps) {
  const getDriverName = useDriverNames();
  const handlers = { onConfirm: () => onConfirm(action), onClose };
  if (action.type === 'cancel') return <CancellationSheet {...handlers} journey={action.journey} />;

  const stage = action.type === 'advance' ? action.stage : null;
  const values = {
    name: getDriverName((action.type === 'withdraw' ? action.offer : action.journey).driver_id),
    stage: stage ? formatStatus(stage) : '',
  };

  return (
    <RequestSheet
      {...handlers}
      title={translate(`dispatch.${action.type}.title`, values)}
      description={translate(
        stage === 'completed' ? 'dispatch.advance.completeHelp' : `dispatch.${action.type}.help`,
        values,
      )}
      confirmLabel={translate(`dispatch.${action.type}.confirm`)}
      isDestructive={action.type !== 'advance'}
    />
  );
}
