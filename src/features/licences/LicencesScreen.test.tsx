import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';

test('the screen gives the attribution that the place data requires', async () => {
  await renderApp(await createTestServices(), '/licences');

  expect(await screen.findByText(/Place names © OpenStreetMap contributors/)).toBeOnTheScreen();
  expect(screen.getByText('City names from GeoNames, licensed under CC BY 4.0.')).toBeOnTheScreen();
});

test('a library opens its licence text', async () => {
  await renderApp(await createTestServices(), '/licences');

  await fireEvent.press(await screen.findByText('@babel/runtime'));

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
