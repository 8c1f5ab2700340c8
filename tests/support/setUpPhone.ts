import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import WebSocket from 'ws';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, { WebSocket });

// The bottom sheet passes dependency lists to Reanimated, which warns about each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// It also asks for a native handle, which the test renderer does not have.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...rest);
};

configure({ asyncUtilTimeout: 15_000 });

// Updates come from a real server at times of its own, so they cannot all be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
