import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getStorageUsage, type StorageUsage } from '../../core/storage/storageUsage';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors, type ColorName } from '../../ui/theme';

const KINDS: { key: keyof StorageUsage; label: string; color: ColorName }[] = [
  { key: 'photoBytes', label: 'Photos', color: 'accent' },
  { key: 'recordingBytes', label: 'Recordings', color: 'route' },
  { key: 'fileBytes', label: 'Files', color: 'text' },
  { key: 'otherBytes', label: 'Other', color: 'textSecondary' },
];

export function StorageUsageRow(): ReactNode {
  const { database, fileStore } = useServices();
  const formatter = useFormatter();
  const colors = useColors();
  const styles = useStyles();
  const [usage, setUsage] = useState<StorageUsage | null>(null);
  // A query would walk every media file again after each recorded location.
  const { mutate: measureUsage, isError } = useMutation({
    mutationFn: () => getStorageUsage(database.db, fileStore),
    onSuccess: (measuredUsage) => setUsage(measuredUsage),
    onError: () => undefined,
  });
  useFocusEffect(useCallback(() => measureUsage(), [measureUsage]));

  if (isError) {
    return (
      <ListRow
        title="Storage used"
        subtitle="It could not be measured."
        value="Try again"
        trailing={null}
        onPress={measureUsage}
      />
    );
  }

  const kinds = KINDS.map((kind) => ({ ...kind, sizeBytes: usage?.[kind.key] ?? 0 })).filter(
    (kind) => kind.sizeBytes > 0,
  );
  return (
    <View accessible style={styles.container}>
      <ListRow
        title="Storage used"
        value={usage ? formatter.formatBytes(usage.totalBytes) : undefined}
        style={styles.header}
      />
      <View style={[styles.bar, usage === null && styles.emptyBar]}>
        {kinds.map(({ key, color, sizeBytes }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: sizeBytes, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {kinds.map(({ key, label, color, sizeBytes }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption">{`${label} ${formatter.formatBytes(sizeBytes)}`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: 16, paddingVertical: 12, gap: 8 },
  header: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  bar: { flexDirection: 'row', height: 8, gap: 2, borderRadius: 4, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.surfaceMuted },
  segment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2, minHeight: 18 },
  legendItem: { minWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
}));
