// SCAFFOLD
import type { LocationTracker } from '../../src/core/tracking/locationTracker';
import type { FakeDependencies } from './fakeDependencies';

export type FakeLocationTracker = LocationTracker;

export function createFakeLocationTracker(_dependencies: FakeDependencies): FakeLocationTracker {
  return {} as FakeLocationTracker;
}
