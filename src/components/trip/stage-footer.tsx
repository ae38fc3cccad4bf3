import { getNextStage, type Journey } from '@landau/domain';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useStageChange } from '@/hooks/trip/use-stage-change';
import { useUnsentStageHint } from '@/hooks/trip/use-unsent-stage-hint';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { ErrorHint, Hint } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';
import { ARRIVAL_GUARD_MS, TapGuard } from '../common/tap-guard';
import { NextJourneyButton } from './next-journey-button';
import { StartTripButton } from './start-trip-button';

export function StageFooter({ journey }: { journey: Journey }) {
  const { changeStage, errorText } = useStageChange(journey);
  const unsentHint = useUnsentStageHint(journey.id);
  const nextStage = getNextStage(journey.status);

  if (journey.status === 'cancelled' && unsentHint === null) return null;
  return (
    <ScreenFooter>
      {unsentHint && (
        <View style={styles.hint}>
          <Hint {...unsentHint} />
        </View>
      )}
      <ErrorHint text={errorText} />
      {/* Any change of status changes the button's action, whether this button, Submit or dispatch caused it. */}
      <TapGuard durationMs={ARRIVAL_GUARD_MS} contentKey={journey.status} style={styles.action}>
        {nextStage === 'en_route_pickup' && <StartTripButton journey={journey} />}
        {(nextStage === 'arrived_pickup' || nextStage === 'on_board' || nextStage === 'completed') && (
          <Button
            label={translate(`trip.stage.actions.${nextStage}`)}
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
