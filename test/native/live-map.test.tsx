import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { getLiveMap } from '@/native/live-map';

import { renderView } from './support/render-view';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  class MockMapView extends require('react').Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: () => null };
});

const marker = { id: 'first', lat: 51, lng: -1, title: 'Sofia Marchetti', description: 'En route' };

function renderMap() {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = 'key';
  const LiveMap = getLiveMap();
  const onOpenMarker = jest.fn();
  renderView(<LiveMap markers={[marker]} onOpenMarker={onOpenMarker} />);
  mockAnimateToRegion.mockClear();
  return {
    onOpenMarker,
    setMarkers: (markers) => screen.rerender(<LiveMap markers={markers} onOpenMarker={onOpenMarker} />),
  };
}

test('only Android has no map without a Google Maps key', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY = '';

  expect(getLiveMap() === null).toBe(Platform.OS === 'android');
});

test('the map opens on its marker', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toMatchObject({ latitude: 51, longitude: -1 });
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({ latitude: 51, longitude: -1 });
});

test("a press on a marker's callout reports its id", () => {
  const { onOpenMarker } = renderMap();

  screen.UNSAFE_getByType(Marker).props.onCalloutPress();

  expect(onOpenMarker).toHaveBeenCalledWith('first');
});

test('a marker that moves leaves the camera alone', () => {
  renderMap().setMarkers([{ ...marker, lat: 52 }]);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('an added marker brings every marker into view', () => {
  renderMap().setMarkers([marker, { ...marker, id: 'second', lat: 53 }]);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 52, latitudeDelta: 3 }), 0);
});
