import type { JourneyNotice } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { translate } from '@/locales/translate';

import { WarningLine } from '../common/warning-line';

const COUNTED_TYPES = ['cancelled', 'removed'] as const;

/** Several notices folded into one line, which opens them. It counts the journeys that must no longer be driven. */
export function NoticesLine({ notices }: { notices: JourneyNotice[] }) {
  const navigation = useNavigation();
  const details = COUNTED_TYPES.flatMap((countedType) => {
    const journeyCount = notices.filter(({ type }) => type === countedType).length;
    return journeyCount === 0 ? [] : translate(`notices.typeCounts.${countedType}`, { journeyCount });
  });

  return (
    <WarningLine
      icon="alert-circle"
      title={translate('notices.count', { count: notices.length })}
      details={details}
      onPress={() => navigation.navigate('Changes')}
    />
  );
}
