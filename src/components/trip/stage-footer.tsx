import { getNextStage, type Journey } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStageChange } from '@/hooks/trip/use-stage-change';
import { useTapCooldown } from '@/hooks/use-tap-cooldown';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { ErrorHint, Hint } from '../common/hint';
import { ScreenFooter } from '../common/screen-frame';
import { StartTripButton } from './start-trip-button';
import { useUnsentStageHint } from './use-unsent-stage-hint';

export function StageFooter({ journey }: { journey: Journey }) {
  const { changeStage, errorText } = useStageChange(journey);
  const unsentHint = useUnsentStageHint(journey.id);
  const { isCoolingDown, startCooldown } = useTapCooldown();
  const nextStage = getNextStage(journey.status);

  // Any change of status changes the button's action, whether this button, Submit or dispatch caused it.
  const [previousStatus, setPreviousStatus] = useState(journey.status);
  if (journey.status !== previousStatus) {
    setPreviousStatus(journey.status);
    startCooldown();
  }

  if (nextStage === null && unsentHint === null) return null;
  return (
    <ScreenFooter>
      {unsentHint && (
        <View style={styles.hint}>
          <Hint {...unsentHint} />
        </View>
      )}
      <ErrorHint text={errorText} />
      {nextStage === 'en_route_pickup' && <StartTripButton journey={journey} />}
      {(nextStage === 'arrived_pickup' || nextStage === 'on_board' || nextStage === 'completed') && (
        <Button
          label={translate(`trip.stage.actions.${nextStage}`)}
          isDisabled={isCoolingDown}
          onPress={() => changeStage(nextStage)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
});
