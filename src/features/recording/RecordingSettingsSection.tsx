import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackingMode } from '../../core/database/tables/settings';
import { updateSettings, type Settings } from '../../core/settings/settings';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../services/SettingsContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DetailedCostSheet } from './DetailedCostSheet';
import { RecordingBanner } from './RecordingBanner';
import { RecordingStatusLine } from './RecordingStatusLine';
import { StopThresholdSheet } from './StopThresholdSheet';
import { useRecordingStatus } from './useRecordingStatus';

const MODE_OPTIONS = [
  { value: 'lowpower', label: 'Low-power' },
  { value: 'detailed', label: 'Detailed' },
  { value: 'off', label: 'Off' },
] as const;

export function RecordingSettingsSection(): ReactNode {
  const { database, haptics } = useServices();
  const { tracking_mode: mode, stop_minutes: stopMinutes } = useSettings();
  const status = useRecordingStatus();
  const [openSheet, setOpenSheet] = useState<'cost' | 'threshold' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const save = useMutation({
    mutationFn: (changes: Partial<Pick<Settings, 'tracking_mode' | 'stop_minutes'>>) =>
      updateSettings(database.db, changes),
    onSuccess: () => haptics.playSelection(),
    onSettled: closeSheet,
  });

  function selectMode(selectedMode: TrackingMode): void {
    if (selectedMode === mode) return;
    if (selectedMode === 'detailed') setOpenSheet('cost');
    else save.mutate({ tracking_mode: selectedMode });
  }

  return (
    <>
      <Section title="Recording">
        <View style={styles.mode}>
          <SegmentedControl
            label="Recording mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={selectMode}
          />
          {mode !== 'off' && <RecordingBanner />}
          {status && <RecordingStatusLine status={status} />}
        </View>
        <ListRow
          icon={Timer}
          title="Count a stop after"
          value={`${stopMinutes} min`}
          onPress={() => setOpenSheet('threshold')}
        />
      </Section>
      <DetailedCostSheet
        isVisible={openSheet === 'cost'}
        onConfirm={() => save.mutate({ tracking_mode: 'detailed' })}
        onCancel={closeSheet}
      />
      <StopThresholdSheet
        isVisible={openSheet === 'threshold'}
        stopMinutes={stopMinutes}
        onSave={(minutes) => save.mutate({ stop_minutes: minutes })}
        onCancel={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ mode: { padding: 14, gap: 12 } });
