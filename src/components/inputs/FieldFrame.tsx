import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Text } from '../text';

export interface FieldWords {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  required?: boolean;
  /** A short remark opposite the label, such as "From scan". */
  hint?: string;
  /** Guidance below, until there is an error to show. */
  help?: string;
  error?: string;
}

interface FieldFrameProps extends FieldWords {
  children: ReactNode;
}

export function FieldFrame({
  label,
  hideLabel,
  required,
  hint,
  help,
  error,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <View style={styles.labels}>
          <Text>{required ? `${label} *` : label}</Text>
          {!!hint && (
            <Text variant="caption" color="info">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!help && (
        <Text variant="caption" color="muted">
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
