import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  description?: string;
  actions: SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
