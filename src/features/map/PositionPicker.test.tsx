import { act, fireEvent, render, screen } from '@testing-library/react-native';
// Sets up the mocks of Reanimated and Gesture Handler that the picker's sheet needs.
import 'expo-router/testing-library';
import { COORDINATE_A, COORDINATE_B } from '../../../test/support/factories';
import type { Coordinate } from '../../core/geo/coordinate';
import { getEnclosingRegion, WORLD_REGION } from '../../core/geo/mapRegion';
import type { AppServices } from '../../services/appServices';
import type { MapViewProps } from '../../services/mapViewProps';
import { ServicesContext } from '../../services/ServicesContext';
import { PositionPicker } from './PositionPicker';

/** Renders the picker over a map that shows only its fallback and lets the test move it. */
async function renderPicker(initialCoordinate: Coordinate | null) {
  const onChange = jest.fn();
  const MapView = jest.fn(({ fallback }: MapViewProps) => fallback);
  await render(
    <ServicesContext value={{ MapView } as unknown as AppServices}>
      <PositionPicker initialCoordinate={initialCoordinate} onChange={onChange} />
    </ServicesContext>,
  );
  const moveMap = (region: MapViewProps['region']) =>
    act(() => MapView.mock.lastCall![0].onRegionChange!(region));
  return { onChange, moveMap };
}

test('moving the map chooses its centre', async () => {
  const { onChange, moveMap } = await renderPicker(COORDINATE_A);

  await moveMap({ ...COORDINATE_B, latitudeDelta: 0.01, longitudeDelta: 0.01 });

  expect(onChange).toHaveBeenCalledWith(COORDINATE_B);
});

test('the map settling on the initial coordinate is not a choice', async () => {
  const { onChange, moveMap } = await renderPicker(COORDINATE_A);

  await moveMap(getEnclosingRegion([COORDINATE_A]));

  expect(onChange).not.toHaveBeenCalled();
});

test('the centre of the world map is not a choice', async () => {
  const { onChange, moveMap } = await renderPicker(null);

  await moveMap(WORLD_REGION);

  expect(onChange).not.toHaveBeenCalled();
});

test('without a map the position can be typed', async () => {
  const { onChange } = await renderPicker(null);

  await fireEvent.changeText(screen.getByLabelText('Latitude, longitude'), '41.15, -8.61');

  expect(onChange).toHaveBeenCalledWith({ latitude: 41.15, longitude: -8.61 });
});

test('text that is not a position shows an error', async () => {
  await renderPicker(null);

  await fireEvent.changeText(screen.getByLabelText('Latitude, longitude'), '95, 10');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Type two numbers/);
});
