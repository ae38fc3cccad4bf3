import { getJourneyDetails } from '@landau/domain';
import { customAlphabet } from 'nanoid';
import { useState } from 'react';

import { Screen } from '@/components/common/screen';
import { JourneyForm } from '@/components/journey-form/journey-form';
import { useFormatter } from '@/context/formatter-context';
import type { SaveResult } from '@/hooks/dispatch/use-journey-form';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { formatTimeAndPickup } from '@/utils/text/journey';
import { showToast } from '@/utils/toast';

// An operator types this id into other systems, so it has no punctuation and no letters that resemble digits.
const generateJourneyId = customAlphabet('0123456789ABCDEFGHJKMNPQRSTVWXYZ', 12);

export function NewJourneyScreen({ navigation }: RootScreenProps<'NewJourney'>) {
  const formatter = useFormatter();
  // Every attempt uses this id, so a repeat after a lost response cannot create a second journey.
  const [journeyId] = useState(() => generateJourneyId());

  function handleSaved({ fields }: SaveResult): void {
    showToast({
      tone: 'success',
      title: translate('journeyForm.created'),
      body: formatTimeAndPickup(getJourneyDetails(fields), formatter),
    });
    navigation.replace('DispatchJourney', { journeyId });
  }

  return (
    <Screen title={translate('journeyForm.newTitle')}>
      <JourneyForm journeyId={journeyId} onSaved={handleSaved} />
    </Screen>
  );
}
