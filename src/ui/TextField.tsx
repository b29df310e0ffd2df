import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText } from './ErrorText';
import { MAX_FONT_SCALE, Text } from './Text';
import { createThemedStyles, FONTS, useColors } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          Boolean(error) && styles.invalidInput,
          style,
        ]}
      />
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: FONTS.sans,
    fontSize: 16,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedInput: { borderColor: colors.textSecondary },
  invalidInput: { borderColor: colors.danger },
}));
