// SCAFFOLD
import type { AudioRecorder } from '../../src/core/media/audioRecorder';
import type { FakeDependencies } from './fakeDependencies';

export type FakeAudioRecorder = AudioRecorder;

export function createFakeAudioRecorder(_dependencies: FakeDependencies): FakeAudioRecorder {
  return {} as FakeAudioRecorder;
}
