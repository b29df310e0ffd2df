// SCAFFOLD
import type { Permissions } from '../../src/core/tracking/permissions';
import type { FakeDependencies } from './fakeDependencies';

export type FakePermissions = Permissions;

export function createFakePermissions(_dependencies: FakeDependencies): FakePermissions {
  return {} as FakePermissions;
}
