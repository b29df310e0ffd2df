// SCAFFOLD
import type { ShareSheet } from '../../src/core/files/shareSheet';
import type { FakeDependencies } from './fakeDependencies';

export type FakeShareSheet = ShareSheet;

export function createFakeShareSheet(_dependencies: FakeDependencies): FakeShareSheet {
  return {} as FakeShareSheet;
}
