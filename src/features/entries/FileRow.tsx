import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { findFileExtension } from '../../core/media/storeMedia';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useIsFileMissing, useMediaUri } from './mediaFiles';
import { MediaRow } from './MediaRow';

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
  const { shareSheet } = useServices();
  const { formatBytes } = useFormatter();
  const showToast = useShowToast();
  const uri = useMediaUri(mediaPath);
  const isMissing = useIsFileMissing(mediaPath);
  const shareMutation = useMutation({
    mutationFn: () =>
      shareSheet.shareFile({ uri, mimeType: mimeType ?? 'application/octet-stream' }),
    onError: () => showToast('This file could not be opened. Try again.'),
  });
  const title = fileName ?? 'File';

  if (isMissing)
    return <MediaRow icon={FileX} title={title} subtitle="File missing" isUnavailable />;
  const details = [
    findFileExtension(title)?.toUpperCase(),
    sizeBytes !== null && formatBytes(sizeBytes),
  ];
  return (
    <Touchable
      aria-label={`Open ${title}`}
      disabled={shareMutation.isPending}
      onPress={() => shareMutation.mutate()}
      onLongPress={onLongPress}
    >
      <MediaRow icon={FileText} title={title} subtitle={details.filter(Boolean).join(' · ')} />
    </Touchable>
  );
}
