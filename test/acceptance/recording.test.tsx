import {
  getExitRegion,
  locationOs,
  queueLocation,
  queueRecord,
  runTask,
  toLocationObject,
} from '../support/mockLocationLibraries';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { GeofencingEventType } from 'expo-location';
import { Platform } from 'react-native';
import { getSettings } from '../../src/core/settings/settings';
import { defineBackgroundTasks } from '../../src/platform/location/backgroundTasks';
import { createPhoneLocationTracker } from '../../src/platform/location/phoneLocationTracker';
import { createPhonePermissions } from '../../src/platform/location/phonePermissions';
import { EXIT_REGION_TASK, LOCATION_UPDATES_TASK } from '../../src/platform/location/taskNames';
import { COORDINATE_A } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { createTestServices, renderApp } from '../support/renderApp';
import { setAppState } from '../support/setAppState';
import { createPoint, listStopRanges, toEpochMs, type PointEvent } from '../support/traces';

type Phone = Awaited<ReturnType<typeof createTestServices>>;

/** Installs the app over the phone adapters, completes Onboarding at 13:00, and leaves it. */
async function installAndLeaveApp(): Promise<Phone> {
  const phone = await createTestServices({ isOnboarded: false });
  locationOs.position = createPoint(0, 0, 40);
  defineBackgroundTasks(phone);
  await setAppState('active');
  await renderApp({
    ...phone,
    locationTracker: createPhoneLocationTracker(phone),
    permissions: createPhonePermissions(),
  });

  await pressButton('Continue');
  await screen.findByText('Yours alone.');
  await pressButton('Continue');
  await pressButton('Allow location');
  await pressButton('Allow notifications');
  await waitFor(async () =>
    expect(await phone.db.selectFrom('points').selectAll().execute()).toHaveLength(1),
  );
  await setAppState('background');
  return phone;
}

function deliverLocation({ clock }: Phone, point: PointEvent) {
  clock.setNowMs(point.recordedAtMs);
  return act(() => runTask(LOCATION_UPDATES_TASK, { locations: [toLocationObject(point)] }));
}

/** The user stays from minute 0 to minute 10, and is 1 km away by minute 23. */
const ANDROID_DELIVERIES: Record<string, (phone: Phone) => Promise<void>> = {
  async 'a fix every 2 minutes'(phone) {
    const northMetersByFix = [12, -8, 20, 0, 5, 165, 320, 490, 650, 820, 1000];
    for (const [index, northMeters] of northMetersByFix.entries()) {
      await deliverLocation(phone, createPoint(2 * (index + 1), northMeters, 40));
    }
  },
  async 'only a geofence exit and its fix, as after a reboot'({ clock }) {
    clock.setNowMs(toEpochMs(14));
    locationOs.position = createPoint(14, 320, 40);
    await act(() =>
      runTask(EXIT_REGION_TASK, { eventType: GeofencingEventType.Exit, region: getExitRegion() }),
    );
  },
};

const IOS_DELIVERIES: Record<string, (phone: Phone) => Promise<void>> = {
  async 'a region exit and one significant change'() {
    queueRecord({ kind: 'exit', ...COORDINATE_A, timestampMs: toEpochMs(14) });
    queueLocation(createPoint(14.1, 320, 65));
    queueLocation(createPoint(21, 870, 65));
  },
  async 'one significant change and a late visit'() {
    queueLocation(createPoint(22, 950, 65));
    const times = { arrivalMs: toEpochMs(0), departureMs: toEpochMs(10) };
    queueRecord({ kind: 'visit', ...COORDINATE_A, accuracyMeters: 50, ...times });
  },
};

test.each(Object.entries(Platform.OS === 'ios' ? IOS_DELIVERIES : ANDROID_DELIVERIES))(
  'acceptance 1: 10 minutes at one spot and a move of 1 km give one named stop, from %s',
  async (_, deliverEvents) => {
    const phone = await installAndLeaveApp();
    await deliverEvents(phone);

    phone.clock.setNowMs(toEpochMs(23));
    locationOs.position = createPoint(23, 1000, 40);
    await setAppState('active');

    expect(
      await screen.findByRole('button', { name: /^Harbour Café.*until 13:(09|10|11)/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('13:00')).toBeOnTheScreen();
    expect(await listStopRanges(phone)).toHaveLength(1);
  },
);

test('acceptance 11: selecting Detailed shows the battery cost, and cancel keeps Low-power', async () => {
  const services = await createTestServices();
  await renderApp(services, '/settings');

  await userEvent.press(await screen.findByRole('radio', { name: 'Detailed' }));
  expect(await screen.findByText('Detailed uses more battery')).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(await screen.findByRole('radio', { name: 'Low-power' })).toBeChecked();
  expect(await getSettings(services.db)).toMatchObject({ tracking_mode: 'lowpower' });
  expect(services.locationTracker.getActivity()).toEqual({ scope: 'background', mode: 'lowpower' });
});
