import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { AudioRecording } from '../core/media/audioRecorder';
import { readAdtsDurationSeconds, remuxAdtsToMp4 } from './adtsAudio';
import { toFileUri } from './storagePaths';

export const RECORDING_MIME_TYPE = 'audio/aac';

/** The directory in which expo-audio creates recordings. */
export function getRecordingDirectory(): string {
  return `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;
}

export async function findRecording(fileName: string): Promise<AudioRecording | null> {
  const uri = toFileUri(`${getRecordingDirectory()}/${fileName}`);
  const file = new File(uri);
  const durationSeconds = file.exists ? await readAdtsDurationSeconds(file) : null;
  if (durationSeconds === null) return null;
  return { uri, mimeType: RECORDING_MIME_TYPE, durationSeconds, endReason: 'interrupted' };
}

export async function createMp4(recordingUri: string): Promise<string> {
  const mp4Bytes = await remuxAdtsToMp4(new File(recordingUri));
  const mp4Uri = `${recordingUri}.m4a`;
  await new File(mp4Uri).write(new Uint8Array(mp4Bytes));
  return mp4Uri;
}
