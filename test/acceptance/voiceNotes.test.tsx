import { screen } from '@testing-library/react-native';
import { saveEntry } from '../support/composer';
import { insertStopRow } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { createTestServices, renderApp } from '../support/renderApp';

test('acceptance 4: a free user who taps Voice gets the Purchase sheet and no recording', async () => {
  const services = await createTestServices();
  const requestPermission = jest.spyOn(services.audioRecorder, 'requestPermission');
  await insertStopRow(services.db, { departedAtMs: null });
  await renderApp(services);
  await pressButton('Add entry');

  await pressButton('Voice, needs Plus');

  expect(await screen.findByRole('button', { name: /^Buy Plus/ })).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
  expect(services.audioRecorder.isRecording()).toBe(false);
});

test('acceptance 5: a 10-second voice note plays back from Stop detail and shows 0:10', async () => {
  const services = await createTestServices({ isPlusOwned: true });
  const stop = await insertStopRow(services.db, { departedAtMs: null });
  await renderApp(services, `/stop/${stop.id}`);
  await pressButton('Add entry');
  await pressButton('Voice');
  await screen.findByLabelText('Stop recording');
  services.clock.advanceBy(10_000);
  await pressButton('Stop recording');
  await screen.findByLabelText('Remove voice note');
  await saveEntry();

  expect(await screen.findByText('0:10')).toBeOnTheScreen();
  await pressButton('Play voice note');

  expect(screen.getByLabelText('Pause voice note')).toBeOnTheScreen();
  expect(services.audioPlayer.getState()).toMatchObject({
    status: 'playing',
    uri: expect.stringMatching(/\/media\/\w+\.m4a$/),
  });
});

test('the recording starts after Plus is bought from the Voice button', async () => {
  await renderApp(await createTestServices(), '/composer');
  await pressButton('Voice, needs Plus');

  await pressButton(/^Buy Plus/);

  expect(await screen.findByLabelText('Stop recording')).toBeOnTheScreen();
});
