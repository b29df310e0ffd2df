import { router } from 'expo-router';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';

/** Adds to a day after the fact. Today's "Add entry" is in the card above the timeline. */
export function DayActions({ day, isToday }: { day: string; isToday: boolean }): ReactNode {
  return (
    <View style={styles.actions}>
      {!isToday && (
        <Button
          label="Add entry"
          icon={Plus}
          size="small"
          style={styles.action}
          onPress={() => router.navigate(`/composer?day=${day}`)}
        />
      )}
      <Button
        label={isToday ? 'Add an earlier stop' : 'Add a past stop'}
        icon={ClockPlus}
        variant={isToday ? 'text' : 'secondary'}
        size="small"
        style={styles.action}
        onPress={() => router.navigate(`/add-stop?day=${day}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
