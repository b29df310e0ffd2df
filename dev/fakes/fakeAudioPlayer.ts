// SCAFFOLD
import type { AudioPlayer } from '../../src/core/media/audioPlayer';
import type { FakeDependencies } from './fakeDependencies';

export type FakeAudioPlayer = AudioPlayer;

export function createFakeAudioPlayer(_dependencies: FakeDependencies): FakeAudioPlayer {
  return {} as FakeAudioPlayer;
}
