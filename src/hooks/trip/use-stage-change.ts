import type { Declaration, Journey, Stage } from '@landau/domain';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';
import { showToast } from '@/utils/toast';

import { useStorageRequest } from './use-storage-request';

interface StageInput {
  toStatus: Stage;
  declaration?: Declaration;
}

/** Queues a stage change of `journey`. `onQueued` runs once it is stored, whatever the state of the connection. */
export function useStageChange(journey: Journey, onQueued?: () => void) {
  const { trip } = useRuntime();
  const { haptics } = useServices();

  const { mutate, isPending, errorText } = useStorageRequest(async ({ toStatus, declaration }: StageInput) => {
    const refusalReason = await trip.changeStage(journey, toStatus, declaration);
    if (refusalReason !== null) return showToast({ title: translate(`common.refusals.${refusalReason}`) });

    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(formatStatus(toStatus));
    onQueued?.();
  });

  return { changeStage: mutate, isPending, errorText };
}
