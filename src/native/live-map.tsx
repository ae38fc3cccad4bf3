import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useTheme } from '@/context/theme-context';
import type { LiveMapProps, NativeViews } from '@/services/native-views';
import { getMapRegion } from '@/utils/dispatch/map-region';

function LiveMap({ markers, onOpenMarker }: LiveMapProps) {
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);

  // The camera moves only when a marker is added or removed, so a new position does not undo the owner's zoom.
  const markerIds = markers.map((marker) => marker.id).join();
  const showAllMarkers = useEffectEvent(() => mapRef.current?.animateToRegion(getMapRegion(markers), 0));
  useEffect(() => {
    showAllMarkers();
  }, [markerIds]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={getMapRegion(markers)}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
    >
      {markers.map(({ id, lat, lng, title, description }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          titleVisibility="visible"
          description={description}
          pinColor={colors.primaryFill}
          onCalloutPress={() => onOpenMarker(id)}
        />
      ))}
    </MapView>
  );
}

/** react-native-maps crashes on Android when it is mounted without a Google Maps key. */
export function getLiveMap(): NativeViews['LiveMap'] {
  return Platform.OS === 'android' && !process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY ? null : LiveMap;
}
