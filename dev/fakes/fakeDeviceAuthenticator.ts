// SCAFFOLD
import type { DeviceAuthenticator } from '../../src/core/lock/deviceAuthenticator';
import type { FakeDependencies } from './fakeDependencies';

export type FakeDeviceAuthenticator = DeviceAuthenticator;

export function createFakeDeviceAuthenticator(
  _dependencies: FakeDependencies,
): FakeDeviceAuthenticator {
  return {} as FakeDeviceAuthenticator;
}
