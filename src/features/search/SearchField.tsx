import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../core/search/searchQuery';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { createThemedStyles, FONTS, RADII, SCREEN_MARGIN, useColors } from '../../ui/theme';

/** The placeholder does not fit at a larger scale. */
const MAX_INPUT_FONT_SCALE = 1.6;

export function SearchField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label="Search your journal"
        placeholder="Search your journal"
        value={text}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        style={[styles.input, text !== '' && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textSecondary" />
      </View>
      {text !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { marginHorizontal: SCREEN_MARGIN, marginTop: 12, justifyContent: 'center' },
  input: {
    minHeight: 50,
    paddingLeft: 48,
    paddingRight: 8,
    paddingVertical: 8,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: FONTS.sans,
    fontSize: 17,
    outlineColor: colors.accent,
  },
  clearableInput: { paddingRight: 48 },
  searchIcon: { position: 'absolute', left: 17, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 4 },
}));
