import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { createJournalDatabase } from '../../core/database/journalDatabase';

test('an unknown link leads back to Log', async () => {
  await renderApp(await createTestServices(), '/no-such-page');

  await userEvent.press(await screen.findByRole('button', { name: 'Go to Log' }));

  expect(await screen.findByLabelText('Routes')).toBeOnTheScreen();
});

test('a database that could not be opened opens on retry', async () => {
  const services = await createTestServices();
  const open = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  await renderApp({ ...services, database: createJournalDatabase({ open }) });
  await screen.findByText('Your journal could not be opened');
  open.mockImplementation(services.sqlite.open);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Routes')).toBeOnTheScreen();
});
