import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PLATFORM_SERVICES } from '../services/platformServices';
import { registerApp } from '../services/registerApp';
import { createBrowserServices } from './browser/createBrowserServices';
import { createFakePush } from './fakePush';
import FakePushControl from './FakePushControl';

registerApp({
    ...PLATFORM_SERVICES,
    apiUrl: Constants.expoConfig.extra.apiUrl,
    pushGateway: createFakePush(),
    SettingsFooter: FakePushControl,
    ...(Platform.OS === 'web' && createBrowserServices()),
});
