import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { Focusable } from '../../hooks/forms';
import { useReveal } from '../../hooks/layout';

interface RevealableProps {
  ref: Ref<Focusable>;
  children: ReactNode;
}

/** Lets a field that takes no typing scroll into view as a focused input does. */
export function Revealable({ ref, children }: RevealableProps) {
  const reveal = useReveal();
  const frame = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => reveal?.(frame.current) }));
  return (
    <View ref={frame} collapsable={false}>
      {children}
    </View>
  );
}
