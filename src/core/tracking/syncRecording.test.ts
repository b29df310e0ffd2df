import { createFakeLocationTracker } from '../../../dev/fakes/fakeLocationTracker';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { COORDINATE_A } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { createStay, deliverEvents, listStopRanges, toEpochMs } from '../../../test/support/traces';
import { updateSettings } from '../settings/settings';
import { requestCurrentPoint } from './currentPoint';
import type { LocationPermission } from './permissions';
import { loadRecordingStatus } from './recordingStatus';
import { refreshStops } from './recordPoints';
import { restartRecording, syncRecording } from './syncRecording';

async function startRecording(permission: Partial<LocationPermission> = {}) {
  const journal = createTestJournal();
  const services = {
    ...journal,
    permissions: createFakePermissions(),
    locationTracker: createFakeLocationTracker(journal),
  };
  services.permissions.setLocationPermission({ access: 'always', ...permission });
  services.locationTracker.setPosition(COORDINATE_A);
  await updateSettings(journal.db, { onboarded: 1 });
  await syncRecording(services);
  return services;
}

describe('syncRecording', () => {
  test.each([
    ['always', { scope: 'background', mode: 'lowpower' }],
    ['whileUsing', { scope: 'foreground', mode: 'lowpower' }],
    ['denied', null],
  ] as const)('access %s gives the activity %j', async (access, expectedActivity) => {
    const { locationTracker } = await startRecording({ access });
    expect(locationTracker.getActivity()).toEqual(expectedActivity);
  });

  test.each([{ tracking_mode: 'off' }, { onboarded: 0 }] as const)(
    '%j stops the tracker',
    async (changes) => {
      const services = await startRecording();
      await updateSettings(services.db, changes);
      await syncRecording(services);
      expect(services.locationTracker.getActivity()).toBeNull();
    },
  );

  test('silence opens no stop while the fresh fix is awaited', async () => {
    const services = await startRecording();
    services.clock.setNowMs(toEpochMs(9));
    let rangesBeforeFix: unknown;
    jest.spyOn(services.locationTracker, 'getCurrentPoint').mockImplementation(async () => {
      rangesBeforeFix = await listStopRanges(services);
      return null;
    });

    await syncRecording(services);

    expect(rangesBeforeFix).toEqual([]);
  });

  test('silence opens a stop when no fix arrives', async () => {
    const services = await startRecording();
    services.clock.setNowMs(toEpochMs(9));
    jest.spyOn(services.locationTracker, 'getCurrentPoint').mockResolvedValue(null);

    await syncRecording(services);

    expect(await listStopRanges(services)).toEqual([[0, null]]);
  });

  test('its fresh fix extends a stop that has been silent for a day', async () => {
    const services = await startRecording();
    services.clock.setNowMs(toEpochMs(24 * 60));
    await syncRecording(services);
    expect(await listStopRanges(services)).toEqual([[0, null]]);
  });

  test.each([
    { access: 'whileUsing' },
    { access: 'denied' },
    { isPrecise: false },
    { areServicesEnabled: false },
  ] as const)('the silence before %j was noticed is not counted as staying', async (changes) => {
    const services = await startRecording();
    await deliverEvents(services, createStay(1, 30));
    services.permissions.setLocationPermission(changes);
    services.clock.setNowMs(toEpochMs(600));
    await syncRecording(services);
    expect(await listStopRanges(services)).toEqual([[0, 30]]);
  });

  test('silence is not counted as staying after the OS refused to start updates', async () => {
    const services = await startRecording();
    services.locationTracker.startBackgroundUpdates = () => Promise.reject(new Error('Refused.'));
    await expect(syncRecording(services)).rejects.toThrow('Refused.');

    services.clock.setNowMs(toEpochMs(60));
    await refreshStops(services);
    expect(await listStopRanges(services)).toEqual([]);
  });

  test('a changed threshold reaches the detector', async () => {
    const services = await startRecording();
    await updateSettings(services.db, { stop_minutes: 3 });
    services.clock.setNowMs(toEpochMs(3));
    await syncRecording(services);
    expect(await listStopRanges(services)).toEqual([[0, null]]);
  });
});

describe('restartRecording', () => {
  test('a deleted journal does not get its stop back from the detector state', async () => {
    const services = await startRecording();
    await deliverEvents(services, createStay(1, 30));
    await services.db.deleteFrom('stops').execute();
    await services.db.deleteFrom('points').execute();

    await restartRecording(services);
    expect(await listStopRanges(services)).toEqual([]);
  });

  test('a restored open stop closes at its last point', async () => {
    const services = await startRecording();
    await deliverEvents(services, createStay(1, 30));
    services.clock.setNowMs(toEpochMs(300));
    await restartRecording(services);
    expect(await listStopRanges(services)).toEqual([[0, 30]]);
  });
});

describe('loadRecordingStatus', () => {
  test.each([
    [{}, null],
    [{ access: 'undetermined' }, 'denied'],
    [{ access: 'whileUsing' }, 'whileUsing'],
    [{ access: 'whileUsing', isPrecise: false }, 'approximate'],
    [{ access: 'denied', areServicesEnabled: false }, 'servicesDisabled'],
  ] as const)('the permission %j gives the problem %s', async (changes, expectedProblem) => {
    const services = await startRecording(changes);
    const status = await loadRecordingStatus(
      services,
      await services.permissions.getLocationPermission(),
    );
    expect(status.problem).toBe(expectedProblem);
  });

  test('more than a day without a point is a problem', async () => {
    const services = await startRecording();
    services.clock.setNowMs(toEpochMs(25 * 60));
    const status = await loadRecordingStatus(
      services,
      await services.permissions.getLocationPermission(),
    );
    expect(status).toMatchObject({ problem: 'silent', lastPointAtMs: toEpochMs(0) });
  });
});

describe('requestCurrentPoint', () => {
  test('it prompts for access that was never requested', async () => {
    const services = await startRecording({ access: 'undetermined' });
    expect(await requestCurrentPoint(services)).toMatchObject(COORDINATE_A);
  });

  test('it returns null when access is denied', async () => {
    expect(await requestCurrentPoint(await startRecording({ access: 'denied' }))).toBeNull();
  });

  test('it returns null for a fix that is too inaccurate to locate a stop', async () => {
    const services = await startRecording();
    services.locationTracker.getCurrentPoint = async () => ({
      ...COORDINATE_A,
      recordedAtMs: toEpochMs(0),
      accuracyMeters: 3000,
    });
    expect(await requestCurrentPoint(services)).toBeNull();
  });
});
