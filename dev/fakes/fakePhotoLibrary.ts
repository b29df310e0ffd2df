// SCAFFOLD
import type { PhotoLibrary } from '../../src/core/import/photos/photoLibrary';
import type { FakeDependencies } from './fakeDependencies';

export type FakePhotoLibrary = PhotoLibrary;

export function createFakePhotoLibrary(_dependencies: FakeDependencies): FakePhotoLibrary {
  return {} as FakePhotoLibrary;
}
