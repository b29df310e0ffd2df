import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { updateSettings } from '../../src/core/settings/settings';
import type { AppServices } from '../../src/services/appServices';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createTestJournal } from './testJournal';

// The router treats `initialUrl` as a link from outside, whose path the app discards.
jest.mock('../../src/app/+native-intent', () => ({}));

interface TestServicesOptions {
  /** False for a fresh install. True also allows location at all times. */
  isOnboarded?: boolean;
  isPlusOwned?: boolean;
}

/** The fakes over an empty journal with a fixed clock, and `db` as a shortcut. */
export async function createTestServices(options: TestServicesOptions = {}) {
  const { isOnboarded = true, isPlusOwned = false } = options;
  const journal = createTestJournal();
  const services = createFakeServices(journal);
  if (isOnboarded) services.permissions.setLocationPermission({ access: 'always' });
  await updateSettings(journal.db, {
    onboarded: isOnboarded ? 1 : 0,
    plus_owned: isPlusOwned ? 1 : 0,
  });
  return { ...services, db: journal.db };
}

/**
 * Renders the real routes. Unlike `renderRouter` it keeps real timers, because SQLite and the files
 * are real. The first screen appears asynchronously, so query with `findBy`.
 */
export function renderApp(services: AppServices, initialUrl = '/') {
  return render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('src/app')} location={initialUrl} />
    </ServicesContext>,
  );
}
