import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Stop } from '../../core/stops/stop';
import { endOpenStop } from '../../core/tracking/manualStop';
import { useDb, useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { createThemedStyles, SCREEN_MARGIN } from '../../ui/theme';

export function StopFooter({ stop }: { stop: Stop }): ReactNode {
  const styles = useStyles();
  const db = useDb();
  const { clock, haptics } = useServices();
  const endStop = useMutation({
    mutationFn: () => endOpenStop({ db, clock }),
    onSuccess: () => haptics.playSuccess(),
  });

  return (
    <View style={styles.footer}>
      <Button
        label="Add entry"
        icon={Plus}
        onPress={() => router.navigate({ pathname: '/composer', params: { stopId: stop.id } })}
        style={styles.button}
      />
      {stop.departure === null && (
        <Button
          label="End stop"
          icon={Flag}
          variant="secondary"
          isBusy={endStop.isPending}
          onPress={endStop.mutate}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  button: { flexGrow: 1, paddingHorizontal: 12 },
}));
