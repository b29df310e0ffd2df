// SCAFFOLD
import type { Archiver } from '../../src/core/backup/archiver';
import type { FakeDependencies } from './fakeDependencies';

export type FakeArchiver = Archiver;

export function createFakeArchiver(_dependencies: FakeDependencies): FakeArchiver {
  return {} as FakeArchiver;
}
