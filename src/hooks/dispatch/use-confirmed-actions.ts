import type { Journey, Offer, Stage } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useState } from 'react';

import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';

import { useJourneyAction } from './use-journey-action';

/** `journey` is the state that the owner saw when choosing the action, so the server refuses it after any change. */
export type ConfirmedAction = { journey: Journey } & (
  { type: 'cancel' | 'delete' } | { type: 'advance'; stage: Stage } | { type: 'withdraw'; offer: Offer }
);

/** The actions of the journey screen that need only a confirmation. */
export function useConfirmedActions(journey: Journey) {
  const navigation = useNavigation();
  const { callFunction } = useRuntime();
  const { clock } = useServices();
  const [selectedAction, setSelectedAction] = useState<ConfirmedAction | null>(null);

  const request = useJourneyAction(journey, async (action: ConfirmedAction) => {
    setSelectedAction(null);
    const target = { journey_id: journey.id, version: action.journey.version };
    switch (action.type) {
      case 'advance':
        await callFunction('changeStage', {
          ...target,
          to_status: action.stage,
          request_id: nanoid(),
          occurred_at: clock.getTime(),
        });
        break;
      case 'withdraw':
        await callFunction('withdrawOffer', { offer_id: action.offer.id });
        break;
      case 'cancel':
        await callFunction('cancelJourney', target);
        break;
      case 'delete':
        await callFunction('deleteJourney', { journey_id: journey.id });
        if (navigation.isFocused()) navigation.goBack();
    }
    return translate(`dispatch.${action.type}.done`);
  });

  return {
    selectedAction,
    pendingAction: request.isPending ? request.variables : null,
    selectAction: setSelectedAction,
    confirmAction: request.mutate,
  };
}
