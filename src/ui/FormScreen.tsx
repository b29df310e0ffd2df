import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';

interface FormScreenProps {
  title: string;
  description?: string;
  /** Buttons that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: back button, large title, scrolling content and a fixed footer. */
export function FormScreen({ title, description, footer, children }: FormScreenProps): ReactNode {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} style={styles.back} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.titles}>
            <Text variant="display" role="heading">
              {title}
            </Text>
            {description !== undefined && <Text color="textSecondary">{description}</Text>}
          </View>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  back: { marginLeft: 6, marginTop: 4 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24, gap: 20 },
  titles: { gap: 4 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 8 },
});
