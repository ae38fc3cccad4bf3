import { getNextStage, isActionAllowed, isActiveStatus, type JourneyStatus, type Stage } from '@landau/domain';

import { useOfflineReason } from '@/hooks/dispatch/use-offline-reason';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';

import { Button, ButtonRow } from '../common/button';
import { DisabledReason, ErrorHint, Hint } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';

interface JourneyFooterProps {
  status: JourneyStatus;
  wasOffered: boolean;
  hasOpenOffer: boolean;
  failureText: string | undefined;
  /** What the last offer did. It shows while an offer is open. */
  resultText: string | undefined;
  isDisabled: boolean;
  isAdvancing: boolean;
  onOffer(): void;
  onAssign(): void;
  onAdvance(stage: Stage): void;
}

function UnassignedActions({ wasOffered, hasOpenOffer, isDisabled, onOffer, onAssign }: JourneyFooterProps) {
  const repeatKey = hasOpenOffer ? 'dispatch.offer.more' : 'dispatch.offer.again';
  const offerLabel = translate(wasOffered ? repeatKey : 'dispatch.offer.action');

  return (
    <ButtonRow>
      <Button
        label={translate('dispatch.assign.action')}
        variant="outline"
        flexGrow={1}
        isDisabled={isDisabled}
        onPress={onAssign}
      />
      <Button label={offerLabel} flexGrow={2} isDisabled={isDisabled} onPress={onOffer} />
    </ButtonRow>
  );
}

function AssignedActions({ status, isDisabled, isAdvancing, onAssign, onAdvance }: JourneyFooterProps) {
  const canReassign = isActionAllowed('reassign', status);
  const blockedKey = status === 'completed' ? 'dispatch.reassign.blockedCompleted' : 'dispatch.reassign.blockedOnBoard';
  const nextStage = isActiveStatus(status) ? getNextStage(status) : null;

  return (
    <>
      <DisabledReason text={canReassign ? null : translate(blockedKey)} />
      <ButtonRow>
        <Button
          label={translate('dispatch.reassign.action')}
          flexGrow={1}
          isDisabled={isDisabled || !canReassign}
          onPress={onAssign}
        />
        {nextStage && (
          <Button
            label={translate('dispatch.advance.action', { stage: formatStatus(nextStage) })}
            variant="outline"
            flexGrow={1}
            isDisabled={isDisabled}
            isPending={isAdvancing}
            onPress={() => onAdvance(nextStage)}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function JourneyFooter(props: JourneyFooterProps) {
  const offlineReason = useOfflineReason();
  const resultText = props.hasOpenOffer ? props.resultText : undefined;
  useAnnouncement(resultText);

  return (
    <ScreenFooter>
      <ErrorHint text={props.failureText} />
      {resultText && <Hint icon="paper-plane-outline" color="text" text={resultText} />}
      {props.status !== 'cancelled' && (
        <>
          <DisabledReason text={offlineReason} />
          {isActionAllowed('assign', props.status) ? <UnassignedActions {...props} /> : <AssignedActions {...props} />}
        </>
      )}
    </ScreenFooter>
  );
}
