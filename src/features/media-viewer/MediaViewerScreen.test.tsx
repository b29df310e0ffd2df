import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { toStorePath } from '../../core/files/paths';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
  await insertStopRow(services.db, { id: 'stop' });
});

async function openPhotos(entryId: string) {
  for (const id of ['first', 'second', 'third']) {
    await insertEntryRow(services.db, {
      id,
      stop_id: 'stop',
      type: 'photo',
      text: `The ${id} photo`,
      import_key: id,
    });
  }
  await insertEntryRow(services.db, { stop_id: 'stop', type: 'file' });
  await renderApp(services, `/viewer?entryId=${entryId}`);
}

test('opens at the chosen photo among the photos of its stop', async () => {
  await openPhotos('second');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('The second photo')).toBeOnTheScreen();
});

test('follows a swipe to another page', async () => {
  await openPhotos('first');
  const { width, height } = Dimensions.get('window');

  await fireEvent.scroll(await screen.findByTestId('media-pager'), {
    nativeEvent: {
      contentOffset: { x: 2 * width, y: 0 },
      contentSize: { width: 3 * width, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('shows the next photo after deleting the opened one', async () => {
  await openPhotos('second');

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('The third photo')).toBeOnTheScreen();
});

test('plays a video without Plus', async () => {
  const video = await insertEntryRow(services.db, { type: 'video' });
  await services.fileStore.writeText(toStorePath(video.media_path!), 'frames');

  await renderApp(services, `/viewer?entryId=${video.id}`);

  expect(await screen.findByLabelText('Pause video')).toBeOnTheScreen();
});

test('explains a video whose file is missing', async () => {
  const video = await insertEntryRow(services.db, { type: 'video' });

  await renderApp(services, `/viewer?entryId=${video.id}`);

  expect(await screen.findByText('This video could not be played')).toBeOnTheScreen();
});

test('says so when the entry does not exist', async () => {
  await renderApp(services, '/viewer?entryId=unknown');

  expect(await screen.findByText('This photo or video is no longer here')).toBeOnTheScreen();
});
