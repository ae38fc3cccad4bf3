import { isActiveStatus } from '@landau/domain';
import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { JourneyFallback } from '@/components/dispatch/journey-fallback';
import { JourneyForm } from '@/components/journey-form/journey-form';
import { useFormatter } from '@/context/formatter-context';
import { useJourneyWithContact } from '@/hooks/dispatch/use-dispatch-journey';
import type { SaveResult } from '@/hooks/dispatch/use-journey-form';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { applyFormFields } from '@/utils/dispatch/journey-form';
import { formatTimeAndPickup } from '@/utils/text/journey';
import { showToast } from '@/utils/toast';

export function EditJourneyScreen({ navigation, route }: RootScreenProps<'EditJourney'>) {
  const { journeyId } = route.params;
  const formatter = useFormatter();
  const result = useJourneyWithContact(journeyId);
  // The form stays on the first state that loads, so a later change never replaces what is being typed.
  const [original, setOriginal] = useState(result.data);
  if (!original && result.data) setOriginal(result.data);

  function handleSaved({ fields, version }: SaveResult, shouldReassign: boolean): void {
    if (!original || !result.data) return navigation.goBack();

    // The journey's listener can lag behind the response.
    const journey = { ...applyFormFields(result.data, original, fields), version: version ?? result.data.version };
    const title = translate(isActiveStatus(journey.status) ? 'journeyForm.savedWhileRunning' : 'journeyForm.saved');
    if (version !== null) showToast({ tone: 'success', title, body: formatTimeAndPickup(journey, formatter) });
    if (shouldReassign) navigation.replace('AssignJourney', { journey });
    else navigation.goBack();
  }

  return (
    <Screen title={translate('journeyForm.editTitle')}>
      {original ? (
        <JourneyForm journeyId={journeyId} original={original} current={result.data} onSaved={handleSaved} />
      ) : (
        <JourneyFallback result={result} />
      )}
    </Screen>
  );
}
