// Stands in for the native side of the app's libraries. jest-expo supplies the rest, with an in-memory file system.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@/global.css', () => jest.requireActual('./native-wind'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The library's own mock, which expo-router's test support also installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useFrameCallback: () => ({ setActive() {} }),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Node's build of axios, since there is no XMLHttpRequest here.
jest.mock('axios', () => jest.requireActual('./outside-jest').requireOutsideJest('axios'));

jest.mock('expo-sqlite', () => jest.requireActual('./native-sqlite'));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain: items } = jest.requireActual('./native-device').device;
  return {
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: jest.requireActual('./native-app-state').appState,
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => {
  const { tasks } = jest.requireActual('./native-device').device;
  return {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name: string, options: object) => void tasks.set(name, options),
    unregisterTaskAsync: async (name: string) => void tasks.delete(name),
  };
});
jest.mock('expo-keep-awake', () => {
  const { wakeLocks } = jest.requireActual('./native-device').device;
  return {
    activateKeepAwakeAsync: jest.fn(async (tag: string) => void wakeLocks.add(tag)),
    deactivateKeepAwake: async (tag: string) => void wakeLocks.delete(tag),
  };
});

jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: jest.fn(async () => 10 * 2 ** 30),
  async getInfoAsync(uri: string) {
    const bytes = await new (jest.requireActual('expo-file-system').File)(uri).bytes();
    return { exists: true, md5: jest.requireActual('node:crypto').createHash('md5').update(bytes).digest('hex') };
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}), isAvailableAsync: async () => true }));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: jest.fn(() => ({ addListener: () => ({ remove() {} }) })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));

// The text decoder takes a global Buffer to mean Node, and then trusts Expo's TextDecoder with UTF-16. A phone has none.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});
