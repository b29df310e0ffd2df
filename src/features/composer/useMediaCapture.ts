import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AttachmentSource } from '../../core/entries/createAttachment';
import type { DraftSession } from '../../core/entries/draftSession';
import { MAX_PHOTO_COUNT, MAX_VIDEO_SECONDS } from '../../core/entries/entryLimits';
import { recoverCapture } from '../../core/entries/recoverCapture';
import type { MediaPickerResult, MediaSource } from '../../core/media/mediaPicker';
import { useServices } from '../../services/ServicesContext';
import type { Notice } from './ComposerNotice';
import { useAttachmentCopier, type AttachmentCopier } from './useAttachmentCopier';
import { useVoiceRecording, type LiveRecording } from './useVoiceRecording';

export interface MediaCapture extends Omit<AttachmentCopier, 'attachSources'> {
  /** True from the opening of a picker or the recorder until its result is in the draft. */
  isCapturing: boolean;
  liveRecording: LiveRecording | null;
  addPhotos(source: MediaSource): void;
  addVideo(source: MediaSource): void;
  addFile(): void;
  startRecording(): void;
  stopRecording(): void;
}

/** Adds media from the pickers and the recorder to the draft, one capture at a time. */
export function useMediaCapture(
  session: DraftSession,
  showNotice: (notice: Notice | null) => void,
): MediaCapture {
  const { mediaPicker, documentPicker, audioRecorder, clock } = useServices();
  const { attachSources, ...copier } = useAttachmentCopier(session, showNotice);
  const { liveRecording, recordVoice, stopRecording } = useVoiceRecording(session, showNotice);
  const [isCapturing, setIsCapturing] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isCapturingRef = useRef(false);

  /** Clears the draft's `unfinishedCapture` at the end, unless its file is still needed. */
  async function runCapture(
    getSources: () => Promise<AttachmentSource[]>,
    { isRecovery = false } = {},
  ): Promise<void> {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    showNotice(null);
    let isFileNeeded: boolean;
    try {
      await session.flush();
      isFileNeeded = (await attachSources(await getSources())).hasFailedCopy;
    } catch {
      isFileNeeded = isRecovery;
      showNotice('picker_failed');
    }
    if (!isFileNeeded) session.update(() => ({ unfinishedCapture: null }));
    isCapturingRef.current = false;
    setIsCapturing(false);
    await session.flush();
  }

  const recoverUnfinishedCapture = useEffectEvent(() => {
    const { unfinishedCapture } = session.getDraft();
    if (unfinishedCapture === null) return;
    void runCapture(
      async () => {
        const source = await recoverCapture({ audioRecorder, mediaPicker }, unfinishedCapture);
        showNotice(source === null ? 'capture_lost' : 'recovered');
        return source === null ? [] : [source];
      },
      { isRecovery: true },
    );
  });
  useEffect(() => recoverUnfinishedCapture(), []);

  async function pickSources(
    type: 'photo' | 'video',
    source: MediaSource,
    pickMedia: () => Promise<MediaPickerResult>,
  ): Promise<AttachmentSource[]> {
    if (source === 'camera') {
      // Android can end the process while the camera is open.
      session.update(() => ({ unfinishedCapture: { type, startedAtMs: clock.getNowMs() } }));
      await session.flush();
    }
    const result = await pickMedia();
    if (result.status === 'permission_denied') showNotice(`${source}_denied`);
    if (result.status === 'camera_unavailable') showNotice('camera_unavailable');
    return result.status === 'picked' ? result.media.map((media) => ({ type, ...media })) : [];
  }

  function addPhotos(source: MediaSource): void {
    const photoCount = session.getDraft().attachments.filter(({ type }) => type === 'photo').length;
    const maxCount = MAX_PHOTO_COUNT - photoCount;
    if (maxCount <= 0) return showNotice({ violation: 'too_many_photos' });
    void runCapture(() =>
      pickSources('photo', source, () => mediaPicker.pickPhotos({ source, maxCount })),
    );
  }

  function addVideo(source: MediaSource): void {
    const options = { source, maxDurationSeconds: MAX_VIDEO_SECONDS };
    void runCapture(() => pickSources('video', source, () => mediaPicker.pickVideo(options)));
  }

  function addFile(): void {
    void runCapture(async () => {
      const documents = await documentPicker.pickDocuments({ allowsMultiple: false });
      return documents.map((pickedDocument) => ({ type: 'file', ...pickedDocument }));
    });
  }

  return {
    ...copier,
    isCapturing: isCapturing || copier.pendingCount > 0,
    liveRecording,
    addPhotos,
    addVideo,
    addFile,
    startRecording: () => void runCapture(recordVoice),
    stopRecording,
  };
}
