import BatteryLow from 'lucide-react-native/icons/battery-low';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FeatureRow } from '../../ui/FeatureRow';

interface DetailedCostSheetProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DetailedCostSheet(props: DetailedCostSheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      title="Detailed uses more battery"
      description="You can switch back at any time and keep everything recorded."
      confirmLabel="Use Detailed"
    >
      <View style={styles.rows}>
        <FeatureRow
          icon={BatteryLow}
          title="Higher battery drain"
          description="GPS stays on in the background, which can greatly reduce battery life."
        />
        <FeatureRow
          icon={Route}
          tone="route"
          title="Routes street by street"
          description="A position about every 10 metres, and closer arrival and departure times."
        />
        <FeatureRow
          icon={HardDrive}
          tone="route"
          title="Still only on this phone"
          description="It takes a little more storage. Nothing more is sent."
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: 18, paddingTop: 4 } });
