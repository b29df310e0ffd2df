import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, useColorScheme } from 'react-native';
import NativeMap, { MapMarker as NativeMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { TestInstance } from 'test-renderer';
import type { MapMarker, MapViewProps } from '../services/mapViewProps';
import { createNativeMapView } from './nativeMapView';

jest.mock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
// The library's own components run. Only its native module is missing under Jest.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ default: {} }));

const IS_ANDROID = Platform.OS === 'android';
const REGION = { latitude: 41.15, longitude: -8.61, latitudeDelta: 0.01, longitudeDelta: 0.01 };
const OTHER_REGION = { ...REGION, latitude: 42 };
const PIN: MapMarker = {
  id: 'stop-1',
  coordinate: { latitude: 41.15, longitude: -8.61 },
  variant: 'stop',
  label: '1',
  accessibilityLabel: 'Stop 1',
};
const MapView = createNativeMapView({ hasMapsKey: true });
const animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion');

beforeEach(() => {
  animateToRegion.mockReset().mockReturnValue(undefined);
  jest.mocked(useColorScheme).mockReturnValue('light');
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function listNativeViews(name: RegExp) {
  return screen.container.queryAll(({ type }) => name.test(type));
}

function getNativeMap() {
  return listNativeViews(/MapView$/)[0]!;
}

function getNativeMarker() {
  return listNativeViews(/Marker$/)[0]!;
}

function createMap(props: Partial<MapViewProps> = {}) {
  return <MapView region={REGION} accessibilityLabel="Map" {...props} />;
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  await render(createMap(props));
  await fireEvent(getNativeMap(), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await fireEvent(getNativeMap(), 'mapReady');
}

test('without a maps key, only Android replaces the map with a notice', async () => {
  const MapViewWithoutKey = createNativeMapView({ hasMapsKey: false });

  await render(<MapViewWithoutKey region={REGION} accessibilityLabel="Map" />);

  expect(listNativeViews(/MapView$/)).toHaveLength(IS_ANDROID ? 0 : 1);
  expect(screen.queryAllByText('Map unavailable')).toHaveLength(IS_ANDROID ? 1 : 0);
});

test('the map does not move before it has a size', async () => {
  await render(createMap());

  await fireEvent(getNativeMap(), 'mapReady');

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('the first region is shown at once and the next is animated', async () => {
  await renderReadyMap();

  await screen.rerender(createMap({ region: OTHER_REGION }));

  expect(animateToRegion.mock.calls).toEqual([
    [REGION, 0],
    [OTHER_REGION, 450],
  ]);
});

test('a move to the region in view is not animated', async () => {
  await renderReadyMap();
  const region = { ...REGION, latitudeDelta: 0.018 };
  await fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region } });

  await screen.rerender(createMap({ region: { ...REGION } }));

  expect(animateToRegion).toHaveBeenNthCalledWith(2, REGION, 0);
});

test('a return to the same region after a pan is animated', async () => {
  await renderReadyMap();
  const nativeEvent = { region: OTHER_REGION };
  await fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent });

  await screen.rerender(createMap({ region: { ...REGION } }));

  expect(animateToRegion).toHaveBeenLastCalledWith(REGION, 450);
});

test('with Reduce Motion the map jumps to the next region', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderReadyMap();

  await screen.rerender(createMap({ region: OTHER_REGION }));

  expect(animateToRegion).toHaveBeenLastCalledWith(OTHER_REGION, 0);
});

test('other changes leave the map where the user moved it', async () => {
  await renderReadyMap();

  await screen.rerender(createMap({ markers: [PIN] }));

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('a negative longitudeDelta across the antimeridian is reported as positive', async () => {
  const onRegionChange = jest.fn();
  await renderReadyMap({ onRegionChange });
  const region = { ...REGION, longitude: 180, longitudeDelta: -359 };

  await fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region } });

  expect(onRegionChange).toHaveBeenCalledWith({ ...region, longitudeDelta: 1 });
});

test('a line across the antimeridian is drawn in two parts', async () => {
  const coordinates = [179.9, -179.9].map((longitude) => ({ latitude: -16.8, longitude }));

  await renderReadyMap({ lines: [{ coordinates, isGap: false }] });

  expect(listNativeViews(/Polyline$/).map(({ props }) => props.coordinates)).toMatchObject([
    [{ longitude: 179.9 }, { longitude: 180 }],
    [{ longitude: -180 }, { longitude: -179.9 }],
  ]);
});

test('a gap is dashed in the units of the platform', async () => {
  await renderReadyMap({ lines: [{ coordinates: [REGION, OTHER_REGION], isGap: true }] });

  const length = IS_ANDROID ? 6 * PixelRatio.get() : 6;
  expect(listNativeViews(/Polyline$/)[0]?.props.lineDashPattern).toEqual([length, length]);
});

test('a marker stops tracking view changes after its layout', async () => {
  await renderReadyMap({ markers: [PIN] });
  expect(getNativeMarker().props.tracksViewChanges).toBe(true);

  await fireEvent(getNativeMarker().children[0] as TestInstance, 'layout');

  expect(getNativeMarker().props.tracksViewChanges).toBe(false);
});

test('a marker is drawn again when its label changes', async () => {
  await renderReadyMap({ markers: [PIN] });
  await fireEvent(getNativeMarker().children[0] as TestInstance, 'layout');

  await screen.rerender(createMap({ markers: [{ ...PIN, label: '2' }] }));

  expect(getNativeMarker().props.tracksViewChanges).toBe(true);
});

test('a marker is drawn again when its photo has loaded', async () => {
  const redraw = jest.spyOn(NativeMarker.prototype, 'redraw').mockReturnValue(undefined);
  await renderReadyMap({ markers: [{ ...PIN, variant: 'place', photoUri: 'file:///photo.jpg' }] });

  await fireEvent(listNativeViews(/^Image$/)[0]!, 'load');

  expect(redraw).toHaveBeenCalledTimes(1);
});

test('pressing a marker reports its id', async () => {
  const onMarkerPress = jest.fn();
  await renderReadyMap({ markers: [PIN], onMarkerPress });

  await fireEvent(getNativeMarker(), 'press');

  expect(onMarkerPress).toHaveBeenCalledWith('stop-1');
});

test('dark mode reaches the native map', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await render(createMap());

  expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
});

test('only Android creates the map again when the theme changes', async () => {
  await render(createMap());
  const lightMap = getNativeMap();
  jest.mocked(useColorScheme).mockReturnValue('dark');

  await screen.rerender(createMap());

  expect(getNativeMap() !== lightMap).toBe(IS_ANDROID);
});

test('an interactive map leaves liteMode unset, so Android applies the colour scheme', async () => {
  await render(createMap());

  expect(getNativeMap().props.liteMode).toBeUndefined();
});

test('a still map uses liteMode on Android', async () => {
  await render(createMap({ isStill: true }));

  expect(getNativeMap().props.liteMode).toBe(IS_ANDROID ? true : undefined);
});

test('the toolbar that opens a coordinate in Google Maps is off', async () => {
  await render(createMap());

  expect(getNativeMap().props.toolbarEnabled).toBe(false);
});
