import type { ReactNode } from 'react';
import type { Entry } from '../../core/entries/entry';
import { useFormatter } from '../../services/LocaleContext';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { openMediaViewer } from './entryNavigation';
import { FileRow } from './FileRow';
import type { EntryGroup } from './groupEntries';
import { PhotoGrid } from './PhotoGrid';
import { Thumbnail } from './Thumbnail';
import { VideoPoster } from './VideoPoster';
import { VoicePlayer } from './VoicePlayer';

interface EntryMediaProps {
  entries: EntryGroup['entries'];
  highlightedEntryId: string | null;
  onLongPress: (entry: Entry) => void;
}

export function EntryMedia({
  entries,
  highlightedEntryId,
  onLongPress,
}: EntryMediaProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const [entry] = entries;
  const { mediaPath } = entry;
  if (mediaPath === null) return null;

  switch (entry.type) {
    case 'photo':
      return (
        <PhotoGrid
          photos={entries}
          getKey={(photo) => photo.id}
          renderPhoto={(photo, index) => (
            <Touchable
              aria-label={`Photo${entries.length > 1 ? ` ${index + 1} of ${entries.length}` : ''}, ${formatTime(photo.time)}`}
              onPress={() => openMediaViewer(photo.id)}
              onLongPress={() => onLongPress(photo)}
              style={styles.cell}
            >
              <Thumbnail
                path={photo.thumbnailPath ?? photo.mediaPath}
                missingLabel="Photo missing"
                style={[
                  styles.cell,
                  entries.length > 1 && photo.id === highlightedEntryId && styles.highlightedPhoto,
                ]}
              />
            </Touchable>
          )}
        />
      );
    case 'video':
      return (
        <Touchable
          aria-label={`Video, ${formatTime(entry.time)}`}
          onPress={() => openMediaViewer(entry.id)}
          onLongPress={() => onLongPress(entry)}
        >
          <VideoPoster
            mediaPath={mediaPath}
            thumbnailPath={entry.thumbnailPath}
            durationSeconds={entry.durationSeconds}
          />
        </Touchable>
      );
    case 'voice':
      return (
        <VoicePlayer
          mediaPath={mediaPath}
          durationSeconds={entry.durationSeconds ?? 0}
          waveform={entry.waveform}
          onLongPress={() => onLongPress(entry)}
        />
      );
    default:
      return (
        <FileRow
          mediaPath={mediaPath}
          fileName={entry.fileName}
          mimeType={entry.mimeType}
          sizeBytes={entry.sizeBytes}
          onLongPress={() => onLongPress(entry)}
        />
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1 },
  highlightedPhoto: { borderWidth: 3, borderColor: colors.accent },
}));
