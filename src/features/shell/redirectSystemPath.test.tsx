import { screen } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { redirectSystemPath } from './redirectSystemPath';

// `renderApp` replaces this route file.
jest.dontMock('../../app/+native-intent');

test.each(['locationjournal://add-stop', '/add-stop'])(
  'the link %s starts the app on Log',
  async (url) => {
    await renderApp(await createTestServices(), url);

    expect(await screen.findByLabelText('Choose a day')).toBeOnTheScreen();
  },
);

test('a link to the running app has no destination', () => {
  expect(redirectSystemPath({ initial: false })).toBeNull();
});
