import { fireEvent, screen } from '@testing-library/react-native';
import { insertSmallJournal } from '../../../test/support/backups';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';

async function typeConfirmation(text: string) {
  const services = await createTestServices();
  await insertSmallJournal(services, 'harbour');
  await renderApp(services, '/delete-all');
  await fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  return services;
}

test('the button is disabled until the whole word is typed', async () => {
  await typeConfirmation('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('after the deletion Log is empty', async () => {
  await typeConfirmation('delete ');

  await pressButton('Delete everything');

  expect(await screen.findByText(/No stops yet today/)).toBeVisible();
});

test('a failed deletion says that data remains', async () => {
  const { fileStore } = await typeConfirmation('DELETE');
  jest.spyOn(fileStore, 'clearCaches').mockRejectedValue(new Error('EIO'));

  await pressButton('Delete everything');

  expect(await screen.findByText('Some of your journal is still on this phone')).toBeVisible();
});
