import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';
import { Text } from './Text';
import { SCREEN_MARGIN, useColors } from './theme';
import { useScrollOverflow } from './useScrollOverflow';

interface FormScreenProps {
  title: string;
  description?: string;
  /** Buttons that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: back button, large title, scrolling content and a fixed footer. */
export function FormScreen({ title, description, footer, children }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { background, border } = useColors();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <Screen>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} style={styles.back} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SCREEN_MARGIN}
        {...scrollViewProps}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
        style={[styles.scrollView, { borderTopColor: isScrolled ? border : background }]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.titles}>
          <Text variant="display" role="heading">
            {title}
          </Text>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
        </View>
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: background, borderTopColor: isOverflowing ? border : background },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: 6, marginTop: 4 },
  scrollView: { borderTopWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24, gap: 20 },
  titles: { gap: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, borderTopWidth: 1, gap: 8 },
});
