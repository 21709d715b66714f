import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShort, useIsWide, useRailWidth } from '../../hooks/layout';
import { ToastContext, type ToastOptions } from '../../hooks/toast';
import { space } from '../../themes';
import { Toast } from './Toast';

const MOST_AT_ONCE = 3;
// Above the bar's raised button, and above two buttons in a screen's footer.
const CLEARANCE = 140;

interface Entry extends ToastOptions {
  message: string;
  reader: string | undefined;
}

/** A plain confirmation gives way to the next toast. */
const outlastsNext = ({ action, tone = 'success' }: Entry) =>
  !!action || tone !== 'success';

interface ToastProviderProps {
  /** Who is signed in. Toasts name visitors, so they leave with their reader. */
  reader?: string;
  children: ReactNode;
}

export function ToastProvider({ reader, children }: ToastProviderProps) {
  const insets = useSafeAreaInsets();
  const railWidth = useRailWidth();
  const marginLeft = useIsWide() && reader ? railWidth : 0;
  const most = useIsShort() ? 1 : MOST_AT_ONCE;
  const [entries, setEntries] = useState<Entry[]>([]);

  const dismiss = useCallback(
    (message: string) =>
      setEntries(all => all.filter(entry => entry.message !== message)),
    [],
  );
  const show = useCallback(
    (message: string, options?: ToastOptions) => {
      dismiss(message);
      setEntries(all =>
        [...all.filter(outlastsNext), { ...options, message, reader }].slice(
          -most,
        ),
      );
    },
    [dismiss, most, reader],
  );

  const current = entries.filter(entry => (entry.reader ?? reader) === reader);
  if (current.length < entries.length) {
    setEntries(current);
  }

  return (
    <ToastContext value={show}>
      {children}
      <View
        role="log"
        aria-live="polite"
        style={[
          styles.stack,
          { marginLeft, bottom: insets.bottom + CLEARANCE },
        ]}
      >
        {current.map(({ message, tone, action }) => (
          <Toast
            key={message}
            {...{ message, tone, action }}
            onDismiss={dismiss}
          />
        ))}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
