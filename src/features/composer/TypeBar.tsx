import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EntryType } from '../../core/database/tables/entries';
import { canCreateEntryType } from '../../core/purchase/plusGates';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TYPE_OPTIONS: { type: EntryType; label: string; icon: IconGlyph }[] = [
  { type: 'text', label: 'Text', icon: Type },
  { type: 'photo', label: 'Photo', icon: Image },
  { type: 'voice', label: 'Voice', icon: Mic },
  { type: 'video', label: 'Video', icon: Video },
  { type: 'file', label: 'File', icon: Paperclip },
];

/** Without the bottom inset. */
export const TYPE_BAR_HEIGHT = 68;

interface TypeBarProps {
  selectedType: EntryType;
  isPlusOwned: boolean;
  isDisabled: boolean;
  onSelect: (type: EntryType) => void;
}

export function TypeBar({
  selectedType,
  isPlusOwned,
  isDisabled,
  onSelect,
}: TypeBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={styles.options}>
        {TYPE_OPTIONS.map(({ type, label, icon }) => {
          const isSelected = type === selectedType;
          const isLocked = !canCreateEntryType(type, isPlusOwned);
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={type}
              aria-label={isLocked ? `${label}, needs Plus` : label}
              // ARIA has no `aria-selected` for buttons, but VoiceOver and TalkBack announce this.
              accessibilityState={{ selected: isSelected }}
              disabled={isDisabled}
              onPress={() => onSelect(type)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View>
                <Icon icon={icon} size={23} color={color} />
                {isLocked && (
                  <View style={styles.lock}>
                    <Icon icon={Lock} size={12} color="accent" />
                  </View>
                )}
              </View>
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  options: {
    height: TYPE_BAR_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 7,
    flexDirection: 'row',
    gap: 6,
  },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 14 },
  selectedOption: { backgroundColor: colors.accentContainer },
  lock: { position: 'absolute', top: -2, right: -15 },
}));
