import type { Journey } from '@landau/domain';
import { useState } from 'react';

import { useStageChange } from '@/hooks/trip/use-stage-change';
import { translate } from '@/locales/translate';

import { ActionRow } from '../common/action-row';
import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { Sheet } from '../common/sheet';

export function StepBackAction({ journey }: { journey: Journey }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { changeStage, isPending, errorText } = useStageChange(journey, closeSheet);

  return (
    <>
      <ActionRow
        icon="arrow-undo-outline"
        label={translate('trip.stage.stepBack')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={translate('trip.stage.stepBackTitle')}
        description={translate('trip.stage.stepBackHelp')}
        onClose={closeSheet}
      >
        <ErrorHint text={errorText} />
        <Button
          label={translate('trip.stage.stepBackConfirm')}
          isPending={isPending}
          onPress={() => changeStage({ toStatus: 'en_route_pickup' })}
        />
        <Button label={translate('trip.stage.stepBackCancel')} variant="outline" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
