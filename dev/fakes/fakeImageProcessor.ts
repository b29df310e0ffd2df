// SCAFFOLD
import type { ImageProcessor } from '../../src/core/media/imageProcessor';
import type { FakeDependencies } from './fakeDependencies';

export type FakeImageProcessor = ImageProcessor;

export function createFakeImageProcessor(_dependencies: FakeDependencies): FakeImageProcessor {
  return {} as FakeImageProcessor;
}
