import type { Attention } from '../../src/device/attention';
import { createSignal } from '../../src/utils/signal';

const IDLE_AFTER_MS = 60_000;
const SIGNS_OF_USE = [
  'focus',
  'keydown',
  'pointerdown',
  'pointermove',
  'wheel',
];

/** A tab in front of an empty chair is visible too, so it must also have been touched lately. */
export function createAttention(): Attention {
  const returned = createSignal();
  let usedAt = Date.now();
  const wasUsedLately = () => Date.now() - usedAt < IDLE_AFTER_MS;

  function noteUse() {
    const wasAway = !wasUsedLately();
    usedAt = Date.now();
    if (wasAway) returned.emit();
  }
  for (const sign of SIGNS_OF_USE) {
    window.addEventListener(sign, () => document.hasFocus() && noteUse(), {
      capture: true,
      passive: true,
    });
  }
  window.addEventListener('blur', () => (usedAt = 0));

  return {
    isCarried: false,
    isInUse: () => !document.hidden && document.hasFocus() && wasUsedLately(),
    onReturn: returned.subscribe,
  };
}
