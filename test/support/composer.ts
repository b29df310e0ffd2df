import { screen, waitFor } from '@testing-library/react-native';
import type { Db } from '../../src/core/database/database';
import { listEntries } from '../../src/core/entries/entryQueries';
import { pressButton } from './pressButton';

export async function saveEntry() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Tags')).toBeNull());
}

export function listAllEntries(db: Db) {
  return listEntries(db, (eb) => eb.and([]));
}
