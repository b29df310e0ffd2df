import { fireEvent, screen } from '@testing-library/react-native';
import { saveEntry } from '../support/composer';
import { insertStopRow } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { createTestServices, renderApp } from '../support/renderApp';

const ENTRY_TEXT = 'Sardines by the quay';

async function searchFor(text: string) {
  await fireEvent.press(await screen.findByLabelText(/^Search/));
  await fireEvent.changeText(await screen.findByLabelText('Search your journal'), text);
}

test('acceptance 3: a text entry with the tag "lunch" appears under its stop and is found by searching "lunch"', async () => {
  const services = await createTestServices();
  const stop = await insertStopRow(services.db, { departedAtMs: null });
  await renderApp(services);

  await pressButton('Add entry');
  await fireEvent.changeText(await screen.findByLabelText('Entry text'), ENTRY_TEXT);
  await fireEvent.changeText(screen.getByLabelText('Tags'), 'lunch,');
  await saveEntry();

  expect(await screen.findByText(ENTRY_TEXT)).toBeVisible();
  expect(await services.db.selectFrom('entries').select('stop_id').execute()).toEqual([
    { stop_id: stop.id },
  ]);

  await searchFor('lunch');

  expect(await screen.findByRole('heading', { name: 'Entries' })).toBeVisible();
  expect(
    screen.getByRole('button', { name: new RegExp(`^${ENTRY_TEXT}.*Harbour Café, Porto`) }),
  ).toBeVisible();
});

test('acceptance 8: a saved photo of a dog appears in the Photos results for "dog"', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db, { departedAtMs: null });
  services.mediaPicker.setNextResult({ artworks: ['dog', 'flowers'] });
  await renderApp(services);
  await pressButton('Add entry');
  await fireEvent.press(await screen.findByLabelText('Photo'));
  await fireEvent.press(await screen.findByText('Choose from library'));
  await screen.findByLabelText('Remove photo 2');
  await saveEntry();

  await searchFor('dog');

  expect(await screen.findByRole('heading', { name: 'Photos' })).toBeVisible();
  expect(screen.getAllByLabelText('Photo from 4 May 2026')).toHaveLength(1);
});
