import { screen } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { redirectSystemPath } from './redirectSystemPath';

// `renderApp` replaces this route file.
jest.dontMock('../../app/+native-intent');

test.each(['locationjournal://add-stop', '/add-stop'])(
  'the link %s is shown as unknown',
  async (url) => {
    await renderApp(await createTestServices(), url);

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  },
);

test.each([
  '/',
  'locationjournal://',
  'locationjournal:///',
  'exp+private-location-journal://expo-development-client/?url=a',
])('a launch with %s opens Log', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
});

test('a link without a page keeps the current screen', () => {
  expect(redirectSystemPath({ path: 'locationjournal://', initial: false })).toBeNull();
});
