import { StyleSheet } from 'react-native';

export const listStyles = StyleSheet.create({
  /** Lets the last row scroll clear of the bar's raised button. */
  content: { paddingBottom: 44 },
  gap: { height: 10 },
});
