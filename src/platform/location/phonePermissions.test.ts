import { locationOs } from '../../../test/support/mockLocationLibraries';
import { createPhonePermissions } from './phonePermissions';

test.each([
  [{ scope: 'always' }, { access: 'always', isPrecise: true }],
  [{ scope: 'whenInUse' }, { access: 'whileUsing' }],
  [{ isPrecise: false }, { access: 'always', isPrecise: false }],
  [{ scope: 'none' }, { access: 'undetermined' }],
  [{ scope: 'none', canAskAgain: false }, { access: 'denied' }],
])('the OS state %j is read as %j', async (state, expected) => {
  Object.assign(locationOs.permission, state);
  expect(await createPhonePermissions().getLocationPermission()).toMatchObject(expected);
});

test('it reports that the phone-wide switch is off', async () => {
  locationOs.areServicesEnabled = false;
  expect(await createPhonePermissions().getLocationPermission()).toMatchObject({
    areServicesEnabled: false,
  });
});

test('a request notifies the listeners', async () => {
  const permissions = createPhonePermissions();
  const listener = jest.fn();
  permissions.subscribeToChanges(listener);
  await permissions.requestForegroundLocation();
  expect(listener).toHaveBeenCalledTimes(1);
});
