import { getNextStage, SECOND_MS, type Journey } from '@landau/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useStageChange } from '@/hooks/trip/use-stage-change';
import { useTripState } from '@/hooks/trip/use-trip-state';
import { useUnsentStageHint } from '@/hooks/trip/use-unsent-stage-hint';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { DisabledReason, ErrorHint, Hint, type HintProps } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';
import { ARRIVAL_GUARD_MS, TapGuard } from '../common/tap-guard';
import { NextJourneyButton } from './next-journey-button';
import { StartTripButton } from './start-trip-button';

/** Complete replaces "Passenger on board" under the thumb, and cannot be undone. */
const COMPLETE_DELAY_MS = 2 * SECOND_MS;

function CenteredHint(props: HintProps) {
  return (
    <View style={styles.hint}>
      <Hint {...props} />
    </View>
  );
}

export function StageFooter({ journey }: { journey: Journey }) {
  const { changeStage, errorText } = useStageChange(journey);
  const unsentHint = useUnsentStageHint(journey.id);
  const hasConflict = useTripState((state) => state.conflictingChange?.journey_id === journey.id);
  const [settledStatus, setSettledStatus] = useState(journey.status);
  const nextStage = getNextStage(journey.status);
  const isCompleteDelayed = nextStage === 'completed' && settledStatus !== journey.status;

  useEffect(() => {
    const timeout = setTimeout(() => setSettledStatus(journey.status), COMPLETE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [journey.status]);

  if (journey.status === 'cancelled' && unsentHint === null && !hasConflict) return null;
  return (
    <ScreenFooter>
      {hasConflict && <CenteredHint icon="information-circle" text={translate('common.refusals.version_conflict')} />}
      {unsentHint && <CenteredHint {...unsentHint} />}
      <ErrorHint text={errorText} />
      {isCompleteDelayed && <DisabledReason text={translate('trip.stage.completeDelayed')} />}
      {/* Any change of status changes the button's action, whether this button, Submit or dispatch caused it. */}
      <TapGuard durationMs={ARRIVAL_GUARD_MS} contentKey={journey.status} style={styles.action}>
        {nextStage === 'en_route_pickup' && <StartTripButton journey={journey} />}
        {(nextStage === 'arrived_pickup' || nextStage === 'on_board' || nextStage === 'completed') && (
          <Button
            label={translate(`trip.stage.actions.${nextStage}`)}
            isDisabled={isCompleteDelayed}
            onPress={() => changeStage({ toStatus: nextStage })}
          />
        )}
        {journey.status === 'completed' && <NextJourneyButton />}
      </TapGuard>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
  action: { gap: SPACING.sm },
});
