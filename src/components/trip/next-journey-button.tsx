import { compareScheduleEntries } from '@landau/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useFormatter } from '@/context/formatter-context';
import { useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { translate } from '@/locales/translate';
import { openJobsList } from '@/navigation/routes';
import { formatTimeAndPickup } from '@/utils/text/journey';

import { Button } from '../common/button';

/** Leads from a completed journey to the next one, or to Offers when there is none. */
export function NextJourneyButton() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [nextJourney] = [...useSchedule()].sort(compareScheduleEntries);

  if (!nextJourney)
    return <Button label={translate('trip.viewOffers')} onPress={() => openJobsList(navigation, 'Offers')} />;
  return (
    <Button
      label={translate('trip.nextJourney', { journey: formatTimeAndPickup(nextJourney, formatter) })}
      onPress={() => navigation.dispatch(StackActions.replace('Journey', { journeyId: nextJourney.id }))}
    />
  );
}
