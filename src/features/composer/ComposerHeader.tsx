import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';

interface ComposerHeaderProps {
  title: string;
  canSave: boolean;
  isSaving: boolean;
  onCancel: () => void;
  onSave: () => void;
}

export function ComposerHeader({
  title,
  canSave,
  isSaving,
  onCancel,
  onSave,
}: ComposerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <Button label="Cancel" variant="quiet" size="small" onPress={onCancel} />
      </View>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>
        <Button
          label="Save"
          size="small"
          isDisabled={!canSave}
          isBusy={isSaving}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center' },
  leading: { flexGrow: 1, minWidth: 100, paddingLeft: 4, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  trailing: {
    flexGrow: 1,
    minWidth: 100,
    paddingLeft: 8,
    paddingRight: SCREEN_MARGIN,
    alignItems: 'flex-end',
  },
});
