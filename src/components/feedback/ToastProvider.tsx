import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShort, useIsWide, useRailWidth } from '../../hooks/layout';
import { useDevice } from '../../hooks/services';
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
const outlastsNext = ({ action, onUndo, tone = 'success' }: Entry) =>
  !!(action ?? onUndo) || tone !== 'success';

interface ToastProviderProps {
  /** Who is signed in. Toasts name visitors, so they leave with their reader. */
  reader?: string;
  children: ReactNode;
}

export function ToastProvider({ reader, children }: ToastProviderProps) {
  const { page } = useDevice();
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

  const undoable = current.filter(entry => entry.onUndo).at(-1);
  useEffect(
    () =>
      undoable &&
      page?.onUndoKey(() => {
        dismiss(undoable.message);
        undoable.onUndo?.();
      }),
    [dismiss, page, undoable],
  );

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
        {current.map(({ message, tone, action, onUndo }) => (
          <Toast
            key={message}
            {...{ message, tone, action, onUndo }}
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
