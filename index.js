import { createLocalNotifications } from './services/localNotifications';
import { PLATFORM_SERVICES } from './services/platformServices';
import { createPushGateway } from './services/pushGateway';
import { registerApp } from './services/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
// A release build blocks cleartext traffic, which would look like a lost connection.
if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, but is ${apiUrl}`);
}

const pushGateway = createPushGateway(apiUrl, createLocalNotifications());

registerApp({ ...PLATFORM_SERVICES, apiUrl, pushGateway });
