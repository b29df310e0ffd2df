import { screen } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { redirectSystemPath } from './redirectSystemPath';

// `renderApp` replaces this route file.
jest.dontMock('../../app/+native-intent');

test('a link to a page that writes is shown as unknown', async () => {
  await renderApp(await createTestServices(), '/add-stop');

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
});

test.each(['locationjournal://add-stop', 'locationjournal:///add-stop?day=2026-05-04'])(
  'the link %s does not reach its page',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBe('/unknown-link');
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
