import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { AudioRecording } from '../core/media/audioRecorder';
import { readAdtsDurationSeconds, remuxAdtsToMp4 } from './adtsAudio';
import { toFileUri } from './storagePaths';

export const RECORDING_EXTENSION = '.aac';
export const RECORDING_MIME_TYPE = 'audio/aac';

/** The directory in which expo-audio creates recordings. */
function getRecordingDirectory(): string {
  return `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;
}

export async function findRecording(recordingId: string): Promise<AudioRecording | null> {
  const uri = toFileUri(`${getRecordingDirectory()}/${recordingId}${RECORDING_EXTENSION}`);
  try {
    const durationSeconds = await readAdtsDurationSeconds(await new File(uri).bytes());
    return { uri, mimeType: RECORDING_MIME_TYPE, durationSeconds, endReason: 'interrupted' };
  } catch {
    // The process ended before the recorder had written any audio, or the OS emptied the cache.
    return null;
  }
}

export async function createMp4(recordingUri: string): Promise<string> {
  const mp4Bytes = await remuxAdtsToMp4(await new File(recordingUri).bytes());
  const mp4Uri = `${recordingUri}.m4a`;
  await new File(mp4Uri).write(new Uint8Array(mp4Bytes));
  return mp4Uri;
}
