import { PhoneRequest } from './network';

// Before axios loads: it takes this path on a phone.
globalThis.XMLHttpRequest = PhoneRequest;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-camera', () => require('./nativeModules').camera);
jest.mock('expo-image-picker', () => require('./nativeModules').imagePicker);
jest.mock('expo-image-manipulator', () => require('./nativeModules').imageManipulator);
jest.mock('expo-notifications', () => require('./nativeModules').notifications);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
}));
jest.mock('@/services/device/serverUrl', () => ({
  serverUrl: require('./nativeModules').phone.serverUrl,
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    const { network } = require('./network');
    network.listeners.add(listener);
    listener(network);
    return () => network.listeners.delete(listener);
  },
}));
