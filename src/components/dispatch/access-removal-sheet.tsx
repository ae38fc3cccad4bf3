import type { Journey, Profile } from '@landau/domain';

import type { LiveResult } from '@/api-client/listener-registry';
import { useFormatter } from '@/context/formatter-context';
import { translate } from '@/locales/translate';
import { formatRouteAndTime } from '@/utils/text/journey';

import { Banner } from '../common/banner';
import { LoadingState } from '../common/empty-state';
import { Text } from '../common/text';
import { RequestSheet } from './request-sheet';

interface AccessRemovalSheetProps {
  driver: Profile;
  schedule: LiveResult<Journey[]>;
  onConfirm(): void;
  onClose(): void;
}

export function AccessRemovalSheet({ driver, schedule, ...handlers }: AccessRemovalSheetProps) {
  const formatter = useFormatter();
  const journeys = schedule.data;

  return (
    <RequestSheet
      {...handlers}
      title={translate('dispatch.drivers.removal.title', { name: driver.display_name })}
      description={translate('dispatch.drivers.removal.help')}
      confirmLabel={translate('dispatch.drivers.removal.confirm')}
      isDestructive
      isDisabled={!journeys}
    >
      {!journeys && <LoadingState hasFailed={schedule.error !== undefined} />}
      {journeys && journeys.length > 0 && (
        <Banner
          tone="warning"
          title={translate('dispatch.drivers.removal.heldJourneys', { count: journeys.length })}
          body={translate('dispatch.drivers.removal.heldJourneysHelp')}
        >
          {journeys.map((journey) => (
            <Text key={journey.id} variant="small" weight="medium">
              {formatRouteAndTime(journey, formatter)}
            </Text>
          ))}
        </Banner>
      )}
    </RequestSheet>
  );
}
