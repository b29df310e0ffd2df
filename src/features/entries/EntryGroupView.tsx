import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../services/LocaleContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryMedia } from './EntryMedia';
import { openEntryEditor } from './entryNavigation';
import type { EntryGroup } from './groupEntries';
import { TagList } from './TagList';
import { useEntryMenu } from './useEntryMenu';

interface EntryGroupViewProps {
  group: EntryGroup;
  /** `detail` adds the time and a menu button, and does not shorten the text. */
  variant: 'timeline' | 'detail';
  highlightedEntryId?: string | null;
}

const TIMELINE_MAX_LINES = 8;
/** Brings one line of text up to the minimum touch height. */
const TEXT_TOUCH_PADDING = 10;

/** It has no outer margin: the list spaces its rows. */
export function EntryGroupView({
  group,
  variant,
  highlightedEntryId = null,
}: EntryGroupViewProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const { openMenu, menuSheets } = useEntryMenu();
  const { entries, isContinuation } = group;
  const [entry] = entries;
  const isDetail = variant === 'detail';
  const startTime = formatTime(entry.time);
  const endTime = formatTime((entries.at(-1) ?? entry).time);
  // Photos from several moments are separate entries, which the viewer edits one by one.
  const isOneEntry = entries.every(({ time }) => time.epochMs === entry.time.epochMs);
  // Without a stop there is no Stop detail, and these types open no other screen.
  const needsOwnMenu =
    !isDetail && entry.stopId === null && (entry.type === 'voice' || entry.type === 'file');
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={`Options for the entry at ${startTime}`}
      color="textSecondary"
      onPress={() => openMenu(entry)}
      style={styles.menuButton}
    />
  );

  return (
    <View style={styles.group}>
      {entries.some(({ id }) => id === highlightedEntryId) && (
        <View testID="highlighted-entry" style={styles.highlight} />
      )}
      {isDetail && !isContinuation && (
        <View style={styles.heading}>
          <Text variant="caption">
            {startTime === endTime ? startTime : `${startTime} – ${endTime}`}
          </Text>
          {isOneEntry && menuButton}
        </View>
      )}
      {entry.text !== null && (
        <Touchable
          accessibilityHint="Edits the entry"
          onPress={() => openEntryEditor(entry.id)}
          onLongPress={() => openMenu(entry)}
          style={styles.textButton}
        >
          <Text variant="entry" numberOfLines={isDetail ? undefined : TIMELINE_MAX_LINES}>
            {entry.text}
          </Text>
        </Touchable>
      )}
      {entry.type !== 'text' && (
        <View style={styles.mediaRow}>
          <View style={styles.media}>
            <EntryMedia
              entries={entries}
              highlightedEntryId={highlightedEntryId}
              onLongPress={openMenu}
            />
          </View>
          {needsOwnMenu && menuButton}
        </View>
      )}
      {entry.tags.length > 0 && !isContinuation && <TagList tags={entry.tags} />}
      {menuSheets}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 8 },
  highlight: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    left: -8,
    right: -8,
    borderRadius: RADII.photo + 4,
    backgroundColor: colors.accentContainer,
  },
  // The row is as tall as its button, and its margins take the spare height back.
  heading: {
    zIndex: 1,
    pointerEvents: 'box-none',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -12,
    marginBottom: -16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  menuButton: { marginRight: -10 },
  textButton: { paddingVertical: TEXT_TOUCH_PADDING, marginVertical: -TEXT_TOUCH_PADDING },
  mediaRow: { flexDirection: 'row', alignItems: 'center' },
  media: { flex: 1 },
}));
