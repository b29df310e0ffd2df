// SCAFFOLD
import type { Notifier } from '../../src/core/notifications/notifier';
import type { FakeDependencies } from './fakeDependencies';

export type FakeNotifier = Notifier;

export function createFakeNotifier(_dependencies: FakeDependencies): FakeNotifier {
  return {} as FakeNotifier;
}
