import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Text } from '../text';
import { Card } from './Card';

interface DetailRowsProps {
  /** A row with no value is left out. */
  rows: readonly { label: string; value: ReactNode }[];
}

export function DetailRows({ rows }: DetailRowsProps) {
  return (
    <Card>
      {rows.map(
        ({ label, value }, index) =>
          !!value && (
            <View key={index} style={styles.row}>
              <Text color="muted">{label}</Text>
              {typeof value === 'string' ? (
                <Text selectable>{value}</Text>
              ) : (
                value
              )}
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: 2,
  },
});
