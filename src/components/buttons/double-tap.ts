import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_PX = 24;

let lastTouch = { pageX: 0, pageY: 0, timestamp: -Infinity };
let isSecondTouch = false;
let lastPressed: string | undefined;

/** A browser counts clicks itself. On a phone they are counted here. */
export function countTouch({ nativeEvent }: GestureResponderEvent) {
  const { pageX, pageY, timestamp } = nativeEvent;
  isSecondTouch =
    pageX > 0 &&
    timestamp - lastTouch.timestamp < WITHIN_MS &&
    Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < WITHIN_PX;
  lastTouch = { pageX, pageY, timestamp };
}

/** False for the second half of a double tap, when another control has moved under the finger since the first. */
export function isMeantFor(control: string, press: object = {}) {
  const isSecond = 'detail' in press ? Number(press.detail) > 1 : isSecondTouch;
  // A screen reader's press comes with no touch before it.
  isSecondTouch = false;
  if (isSecond && control !== lastPressed) return false;
  lastPressed = control;
  return true;
}
