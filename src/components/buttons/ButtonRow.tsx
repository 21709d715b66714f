import { Children, createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/layout';
import { space } from '../../themes';

/** True for a button in a row, which is as tall as its neighbour. */
export const InRowContext = createContext(false);

interface ButtonRowProps {
  /** The narrowest that one may be before the row wraps. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal buttons side by side, stacked where large text needs the room. */
export function ButtonRow({ minWidth = 110, children }: ButtonRowProps) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, { flexBasis }]}>
              <InRowContext value>{child}</InRowContext>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, rowGap: space.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
