import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footnote?: string;
  /** Rows. A divider is drawn between direct children. */
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      )}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
