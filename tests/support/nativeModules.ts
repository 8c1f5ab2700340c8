import { AppState, NativeModules } from 'react-native';

// The native halves of the device libraries, so that tests run the libraries' own JavaScript.
// Import this before anything that loads one of them.

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

const dialog = () => ({ open: jest.fn(), dismiss: jest.fn(async () => true) });

export const keychainItems = new Map();

export const native = {
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      keychainItems.set(service, { username, password });
    }),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => keychainItems.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.delete(service)),
    getSupportedBiometryType: jest.fn(async () => null),
    isPasscodeAuthAvailable: jest.fn(async () => true),
  },
  NotifeeApiModule: {
    ...emitter(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    cancelDisplayedNotifications: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: -1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCClipboard: { ...emitter(), setString: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  },
  RNLocalize: {
    getCountry: jest.fn(() => 'US'),
    getTimeZone: jest.fn(() => 'America/New_York'),
    uses24HourClock: jest.fn(() => false),
  },
};

Object.assign(NativeModules, native);

export const changeAppState = status =>
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));

beforeEach(() => {
  jest.clearAllMocks();
  keychainItems.clear();
});
