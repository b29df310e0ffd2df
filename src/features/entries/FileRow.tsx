import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { findFileExtension } from '../../core/media/storeMedia';
import { useFormatter } from '../../services/LocaleContext';
import { Touchable } from '../../ui/Touchable';
import { useIsFileMissing } from './mediaFiles';
import { MediaRow } from './MediaRow';
import { useShareMediaFile } from './useShareMediaFile';

interface FileRowProps {
  mediaPath: string;
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  onLongPress?: () => void;
}

/** Opens the file through the share sheet. */
export function FileRow({
  mediaPath,
  fileName,
  mimeType,
  sizeBytes,
  onLongPress,
}: FileRowProps): ReactNode {
  const { formatBytes } = useFormatter();
  const isMissing = useIsFileMissing(mediaPath);
  const shareMutation = useShareMediaFile('This file could not be opened. Try again.');
  const title = fileName ?? 'File';

  if (isMissing) {
    return <MediaRow icon={FileX} title={title} subtitle="File missing" isUnavailable />;
  }
  const details = [
    findFileExtension(title)?.toUpperCase(),
    sizeBytes !== null && formatBytes(sizeBytes),
  ];
  return (
    <Touchable
      aria-label={`Open ${title}`}
      disabled={shareMutation.isPending}
      onPress={() => shareMutation.mutate({ mediaPath, mimeType })}
      onLongPress={onLongPress}
    >
      <MediaRow icon={FileText} title={title} subtitle={details.filter(Boolean).join(' · ')} />
    </Touchable>
  );
}
