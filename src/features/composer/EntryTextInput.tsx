import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance } from 'react-native';
import { MAX_FONT_SCALE } from '../../ui/Text';
import { createThemedStyles, TEXT_STYLES, useColors } from '../../ui/theme';

interface EntryTextInputProps {
  ref: Ref<TextInputInstance>;
  text: string;
  isCaption: boolean;
  autoFocus: boolean;
  onChange: (text: string) => void;
}

/** Grows with its text and never scrolls itself. A `maxLength` would truncate a paste. */
export function EntryTextInput({
  ref,
  text,
  isCaption,
  autoFocus,
  onChange,
}: EntryTextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <TextInput
      ref={ref}
      aria-label={isCaption ? 'Caption' : 'Entry text'}
      placeholder={isCaption ? 'Add a caption' : 'What do you want to remember?'}
      value={text}
      multiline
      scrollEnabled={false}
      autoFocus={autoFocus}
      autoCapitalize="sentences"
      onChangeText={onChange}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        { minHeight: Math.max(contentHeight, 2 * TEXT_STYLES.composer.lineHeight) },
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TEXT_STYLES.composer,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
