import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

export function PaddedCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { padding: 16, gap: 16 } });
