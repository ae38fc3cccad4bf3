import { isScheduledStatus, type Journey } from '@landau/domain';

import { useNavigationChoice } from '@/hooks/trip/use-navigation-choice';
import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { ErrorHint } from '../common/hint';
import { Sheet } from '../common/sheet';
import { RouteCard } from '../jobs/route-card';

/** The route, with a Navigate button beside each address until the journey is closed. */
export function JourneyRoute({ journey }: { journey: Journey }) {
  const { endpoint, links, openLink, openSheet, closeSheet } = useNavigationChoice(journey);
  if (!isScheduledStatus(journey.status)) return <RouteCard summary={journey} />;

  return (
    <>
      <RouteCard
        summary={journey}
        renderAction={(targetEndpoint) => (
          <Button
            label={translate('trip.navigation.navigate')}
            accessibilityLabel={translate(`trip.navigation.titles.${targetEndpoint}`)}
            icon="navigate"
            variant="soft"
            size="compact"
            isCollapsible
            onPress={() => openSheet(targetEndpoint)}
          />
        )}
      />
      {endpoint && (
        <Sheet
          isOpen
          title={translate(`trip.navigation.titles.${endpoint}`)}
          description={journey[`${endpoint}_address`]}
          onClose={closeSheet}
        >
          {links.map(({ app, url }) => (
            <Button
              key={app}
              label={translate(`trip.navigation.apps.${app}`)}
              icon="navigate"
              variant="soft"
              onPress={() => openLink.mutate(url)}
            />
          ))}
          <ErrorHint text={openLink.error === null ? null : translate('trip.navigation.openFailed')} />
          <Button label={translate('common.cancel')} variant="outline" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
