// SCAFFOLD
import type { PhotoLabeler } from '../../src/core/labels/photoLabeler';
import type { FakeDependencies } from './fakeDependencies';

export type FakePhotoLabeler = PhotoLabeler;

export function createFakePhotoLabeler(_dependencies: FakeDependencies): FakePhotoLabeler {
  return {} as FakePhotoLabeler;
}
