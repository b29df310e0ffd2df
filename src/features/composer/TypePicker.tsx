import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { EntryType } from '../../core/database/tables/entries';
import type { Attachment } from '../../core/entries/draft';
import { MAX_VIDEO_SECONDS } from '../../core/entries/entryLimits';
import { isStorageLow } from '../../core/files/lowStorage';
import { canCreateEntryType } from '../../core/purchase/plusGates';
import { useServices } from '../../services/ServicesContext';
import { ActionSheet } from '../../ui/ActionSheet';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { usePlusGate } from '../purchase/usePlusGate';
import { TypeBar } from './TypeBar';
import type { MediaCapture } from './useMediaCapture';

type MediaType = Attachment['type'];

const CONTENT_NAMES: Record<MediaType, string> = {
  photo: 'photos',
  voice: 'voice note',
  video: 'video',
  file: 'file',
};

interface TypePickerProps {
  draftType: EntryType;
  capture: MediaCapture;
  onSelectText: () => void;
}

/** The type bar, and the steps between a tap on it and the picker or recorder. */
export function TypePicker({ draftType, capture, onSelectText }: TypePickerProps): ReactNode {
  const { fileStore, haptics } = useServices();
  const { isPlusOwned, requirePlus } = usePlusGate();
  const [openSheet, setOpenSheet] = useState<'replace' | 'photo' | 'lowStorage' | 'video' | null>(
    null,
  );
  const [replacementType, setReplacementType] = useState<MediaType>('photo');
  const closeSheet = (): void => setOpenSheet(null);

  async function openVideoSheet(): Promise<void> {
    // The warning is advice, so an unknown amount of free space does not block a video.
    const isLow = await isStorageLow(fileStore).catch(() => false);
    setOpenSheet(isLow ? 'lowStorage' : 'video');
  }

  function startCapture(type: MediaType): void {
    closeSheet();
    if (type === 'photo') setOpenSheet('photo');
    else if (type === 'video') void openVideoSheet();
    else if (type === 'voice') capture.startRecording();
    else capture.addFile();
  }

  function confirmCapture(type: MediaType): void {
    if (draftType === 'text' || (draftType === 'photo' && type === 'photo')) {
      return startCapture(type);
    }
    setReplacementType(type);
    setOpenSheet('replace');
  }

  function selectType(type: EntryType): void {
    haptics.playSelection();
    if (type === 'text') return onSelectText();
    Keyboard.dismiss();
    if (canCreateEntryType(type, isPlusOwned)) confirmCapture(type);
    else requirePlus(() => confirmCapture(type));
  }

  return (
    <>
      <TypeBar
        selectedType={capture.liveRecording === null ? draftType : 'voice'}
        isPlusOwned={isPlusOwned}
        isDisabled={capture.isCapturing}
        onSelect={selectType}
      />
      {draftType !== 'text' && (
        <ConfirmSheet
          isVisible={openSheet === 'replace'}
          title={`Replace the ${CONTENT_NAMES[draftType]}?`}
          description="An entry holds photos, one voice note, one video or one file. To keep both, save this entry and add another."
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => startCapture(replacementType)}
          onCancel={closeSheet}
        />
      )}
      <ActionSheet
        isVisible={openSheet === 'photo'}
        title="Add photos"
        actions={[
          { label: 'Take a photo', icon: Camera, onPress: () => capture.addPhotos('camera') },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () => capture.addPhotos('library'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'lowStorage'}
        title="Your phone is almost full"
        description="Less than 200 MB is free, so a video may not fit. Free up some space first, or keep it short."
        confirmLabel="Continue anyway"
        onConfirm={() => setOpenSheet('video')}
        onCancel={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'video'}
        title="Add a video"
        description={`Up to ${MAX_VIDEO_SECONDS / 60} minutes.`}
        actions={[
          { label: 'Record a video', icon: Video, onPress: () => capture.addVideo('camera') },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () => capture.addVideo('library'),
          },
        ]}
        onClose={closeSheet}
      />
    </>
  );
}
