import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countCharacters, MAX_TEXT_LENGTH } from '../../core/entries/entryLimits';
import { useFormatter } from '../../services/LocaleContext';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN, useColors } from '../../ui/theme';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH - 500;

/** Appears near the limit. It is outside the scrolling page, where a long text would hide it. */
export function TextLimitNote({ text }: { text: string }): ReactNode {
  const formatter = useFormatter();
  const colors = useColors();
  const characterCount = countCharacters(text);
  if (characterCount < COUNTER_THRESHOLD) return null;

  const isOverLimit = characterCount > MAX_TEXT_LENGTH;
  const color = isOverLimit ? 'danger' : 'textSecondary';
  return (
    <View
      style={[
        styles.note,
        { backgroundColor: isOverLimit ? colors.dangerContainer : colors.surfaceMuted },
      ]}
    >
      <Text
        variant="caption"
        color={color}
        role={isOverLimit ? 'alert' : undefined}
        style={styles.message}
      >
        {isOverLimit ? 'Too long. Shorten it to save.' : 'Close to the length limit'}
      </Text>
      <Text variant="label" color={color}>
        {formatter.formatNumber(characterCount)} / {formatter.formatNumber(MAX_TEXT_LENGTH)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
