import { customAlphabet } from 'nanoid';
import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { JourneyForm } from '@/components/dispatch/journey-form';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { showToast } from '@/utils/toast';

// An operator types this id into other systems, so it has no punctuation and no letters that resemble digits.
const generateJourneyId = customAlphabet('0123456789ABCDEFGHJKMNPQRSTVWXYZ', 12);

export function NewJourneyScreen({ navigation }: RootScreenProps<'NewJourney'>) {
  // Every attempt uses this id, so a repeat after a lost response cannot create a second journey.
  const [journeyId] = useState(() => generateJourneyId());

  function handleSaved(): void {
    showToast({ title: translate('dispatch.form.created') });
    navigation.replace('DispatchJourney', { journeyId });
  }

  return (
    <Screen title={translate('dispatch.form.newTitle')}>
      <JourneyForm journeyId={journeyId} onSaved={handleSaved} />
    </Screen>
  );
}
