import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Attachment } from '../../core/entries/draft';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FileRow } from '../entries/FileRow';
import { PhotoGrid } from '../entries/PhotoGrid';
import { Thumbnail } from '../entries/Thumbnail';
import { VoicePlayer } from '../entries/VoicePlayer';
import { VideoPreview } from './VideoPreview';

interface AttachmentPreviewProps {
  attachments: Attachment[];
  onRemove: (attachment: Attachment) => void;
}

function CornerRemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cornerButton}>
      <View style={styles.cornerBadge}>
        <Icon icon={X} size={15} />
      </View>
    </Touchable>
  );
}

export function AttachmentPreview({ attachments, onRemove }: AttachmentPreviewProps): ReactNode {
  const styles = useStyles();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [attachment] = attachments;
  if (attachment === undefined) return null;

  if (attachment.type === 'photo') {
    return (
      <PhotoGrid
        photos={attachments}
        getKey={(photo) => photo.mediaPath}
        renderPhoto={(photo, index) => (
          <>
            <Thumbnail path={photo.thumbnailPath ?? photo.mediaPath} style={styles.fill} />
            <CornerRemoveButton
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
            />
          </>
        )}
      />
    );
  }

  if (attachment.type === 'file') {
    return (
      <View style={styles.row}>
        <View style={styles.fill}>
          <FileRow {...attachment} />
        </View>
        <IconButton
          icon={X}
          label="Remove file"
          variant="muted"
          onPress={() => onRemove(attachment)}
        />
      </View>
    );
  }

  // A recording can be the only copy, so removing it asks first.
  const name = attachment.type === 'video' ? 'video' : 'voice note';
  const removeButtonProps = {
    label: `Remove ${name}`,
    onPress: () => setIsConfirmingRemoval(true),
  };
  return (
    <View>
      {attachment.type === 'video' ? (
        <>
          <VideoPreview key={attachment.mediaPath} video={attachment} />
          <CornerRemoveButton {...removeButtonProps} />
        </>
      ) : (
        <View style={styles.row}>
          <View style={styles.fill}>
            <VoicePlayer {...attachment} durationSeconds={attachment.durationSeconds ?? 0} />
          </View>
          <IconButton icon={X} variant="muted" {...removeButtonProps} />
        </View>
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={`Remove this ${name}?`}
        description="Your words and tags stay in the entry."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          onRemove(attachment);
        }}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cornerButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerBadge: { padding: 5, borderRadius: RADII.full, backgroundColor: colors.surface },
}));
