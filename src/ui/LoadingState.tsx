import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from './theme';

/** Most queries finish sooner than this, and then no spinner flashes. */
const SPINNER_DELAY_MS = 400;

export function LoadingState(): ReactNode {
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="loading-state" style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});
