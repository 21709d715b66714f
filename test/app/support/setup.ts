import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import {
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout,
} from 'node:timers';

// Only mocks that native libraries ship for themselves. All else is handed in as a `Device`.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Replies come over a real socket, at moments that no `act` can enclose.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// With a cold cache, waiting for a screen includes compiling it.
configure({ asyncUtilTimeout: 90_000 });

// A cached query's timer runs for days, and must not keep Jest alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval,
});
