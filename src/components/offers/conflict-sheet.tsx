import { useFormatter } from '@/context/formatter-context';
import type { OfferDecision } from '@/hooks/offers/use-offer-decision';
import { useIsOffline } from '@/hooks/use-connection';
import { translate } from '@/locales/translate';
import { formatConflict } from '@/utils/text/schedule';

import { Button } from '../common/button';
import { DisabledReason, Hint } from '../common/hint';
import { Sheet } from '../common/sheet';
import { ARRIVAL_GUARD_MS, TapGuard } from '../common/tap-guard';
import { Text } from '../common/text';
import { Timeline } from '../schedule/timeline';

export function ConflictSheet({ decision }: { decision: OfferDecision }) {
  const { entry, schedule, conflictIds } = decision;
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const conflicts = conflictIds.map((journeyId) => schedule.journeys.find(({ id }) => id === journeyId));
  const [title = '', ...otherReasons] = new Set(
    conflicts.map((conflict) =>
      conflict
        ? formatConflict(entry, conflict, schedule.parameters, formatter)
        : translate('schedule.unlistedConflict'),
    ),
  );

  return (
    <Sheet isOpen title={title} onClose={decision.closeSheet}>
      {otherReasons.map((reason) => (
        <Hint key={reason} icon="warning" color="warning" text={reason} />
      ))}
      <Timeline
        offer={entry}
        journeys={conflicts.filter((conflict) => conflict !== undefined)}
        parameters={schedule.parameters}
      />
      <Text variant="small" color="secondaryText">
        {translate('schedule.estimateNote')}
      </Text>
      <DisabledReason text={isOffline ? translate('offers.offline') : null} />
      <TapGuard durationMs={ARRIVAL_GUARD_MS} contentKey={conflictIds.join()}>
        <Button
          label={translate('schedule.acceptAnyway')}
          variant="outline"
          isDisabled={isOffline}
          onPress={decision.confirmAccept}
        />
      </TapGuard>
      <Button label={translate('schedule.goBack')} onPress={decision.closeSheet} />
    </Sheet>
  );
}
