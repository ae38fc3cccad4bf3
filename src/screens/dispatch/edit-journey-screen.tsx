import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { JourneyForm } from '@/components/dispatch/journey-form';
import { JourneyFallback } from '@/components/dispatch/journey-fallback';
import { useJourneyWithContact } from '@/hooks/dispatch/use-dispatch-journey';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { showToast } from '@/utils/toast';

export function EditJourneyScreen({ navigation, route }: RootScreenProps<'EditJourney'>) {
  const { journeyId } = route.params;
  const result = useJourneyWithContact(journeyId);
  // The form stays on the first state that loads, so a later change never replaces what is being typed.
  const [original, setOriginal] = useState(result.data);
  if (!original && result.data) setOriginal(result.data);

  function handleSaved(): void {
    showToast({ title: translate('dispatch.form.saved') });
    navigation.goBack();
  }

  return (
    <Screen title={translate('dispatch.form.editTitle')}>
      {original ? (
        <JourneyForm journeyId={journeyId} original={original} current={result.data} onSaved={handleSaved} />
      ) : (
        <JourneyFallback result={result} />
      )}
    </Screen>
  );
}
