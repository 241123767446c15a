import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('expo-haptics');
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

NativeModules.RNCWebViewModule = {};
NativeModules.RNCDatePicker = {};
NativeModules.RNCTimePicker = {};
