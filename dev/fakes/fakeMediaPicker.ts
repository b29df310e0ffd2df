// SCAFFOLD
import type { MediaPicker } from '../../src/core/media/mediaPicker';
import type { FakeDependencies } from './fakeDependencies';

export type FakeMediaPicker = MediaPicker;

export function createFakeMediaPicker(_dependencies: FakeDependencies): FakeMediaPicker {
  return {} as FakeMediaPicker;
}
