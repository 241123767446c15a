import { createLocalNotifications } from './services/localNotifications';
import { PLATFORM_SERVICES } from './services/platformServices';
import { createPushGateway } from './services/pushGateway';
import { registerApp } from './services/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const pushGateway = createPushGateway(apiUrl, createLocalNotifications());

registerApp({ ...PLATFORM_SERVICES, apiUrl, pushGateway });
