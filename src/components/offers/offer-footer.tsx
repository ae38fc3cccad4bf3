import type { Offer } from '@landau/domain';

import type { OfferDecision } from '@/hooks/offers/use-offer-decision';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';

import { Button, ButtonRow } from '../common/button';
import { DisabledReason, ErrorHint } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';
import { OfferStatusBanner } from './offer-status-banner';

export function OfferFooter({ offer, decision }: { offer: Offer; decision: OfferDecision }) {
  const { status, canAnswer } = decision;
  const isOffline = useIsOffline();
  const pendingAction = status.type === 'sending' || status.type === 'checking' ? decision.answer?.action : null;

  return (
    <ScreenFooter>
      <OfferStatusBanner offer={offer} status={status} />
      <ErrorHint text={decision.errorText} />
      <DisabledReason text={canAnswer && isOffline ? translate('offers.offline') : null} />
      <ButtonRow>
        <Button
          label={translate('offers.decline')}
          variant="outline"
          flexGrow={1}
          isDisabled={!canAnswer || isOffline}
          isPending={pendingAction === 'decline'}
          onPress={decision.requestDecline}
        />
        <Button
          label={translate('offers.accept')}
          flexGrow={3}
          isDisabled={!canAnswer || isOffline}
          isPending={pendingAction === 'accept'}
          onPress={decision.requestAccept}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
