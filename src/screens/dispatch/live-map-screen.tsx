import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { LiveTripRow } from '@/components/dispatch/live-trip-row';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services-context';
import { useLiveTrips, type LiveTrip } from '@/hooks/dispatch/use-live-trips';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import type { MapMarker } from '@/services/native-views';
import { formatPositionAge } from '@/utils/text/dispatch';
import { formatStatus } from '@/utils/text/journey';

function listMarkers(trips: LiveTrip[]): MapMarker[] {
  return trips.flatMap(({ journey, driverName, position, positionAgeMs }) => {
    if (!position) return [];
    const description = `${formatStatus(journey.status)} · ${formatPositionAge(positionAgeMs)}`;
    return { id: journey.id, lat: position.lat, lng: position.lng, title: driverName, description };
  });
}

export function LiveMapScreen({ navigation }: RootScreenProps<'LiveMap'>) {
  const { LiveMap } = useServices().views;
  const { data: trips, error } = useLiveTrips();
  const markers = listMarkers(trips ?? []);
  const openJourney = (journeyId: string) => navigation.navigate('DispatchJourney', { journeyId });

  return (
    <Screen title={translate('dispatch.map.title')}>
      {LiveMap && markers.length > 0 && (
        <Card style={styles.map}>
          <LiveMap markers={markers} onOpenMarker={openJourney} />
        </Card>
      )}
      <LiveList<LiveTrip>
        items={trips}
        error={error}
        keyExtractor={(trip) => trip.journey.id}
        renderItem={({ item }) => <LiveTripRow trip={item} onPress={openJourney} />}
        emptyState={{
          icon: 'map-outline',
          title: translate('dispatch.map.empty'),
          body: translate('dispatch.map.emptyHelp'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    padding: 0,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.listCard,
    overflow: 'hidden',
  },
});
