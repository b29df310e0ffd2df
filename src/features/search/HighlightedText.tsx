import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { highlightMatches } from '../../core/search/highlightMatches';
import type { SearchTerm } from '../../core/search/searchQuery';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

interface HighlightedTextProps extends ComponentProps<typeof Text> {
  text: string;
  terms: SearchTerm[];
}

/** `children` follow the text and are not highlighted. */
export function HighlightedText({
  text,
  terms,
  children,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {highlightMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.accent, backgroundColor: colors.accentContainer, borderRadius: 4 },
}));
