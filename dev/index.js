import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PLATFORM_SERVICES } from '../services/platformServices';
import { registerApp } from '../services/registerApp';
import { createBrowserServices } from './browser/createBrowserServices';

registerApp({
    ...PLATFORM_SERVICES,
    apiUrl: Constants.expoConfig.extra.apiUrl,
    ...(Platform.OS === 'web' && createBrowserServices()),
});
