import { PLATFORM_SERVICES } from './services/platformServices';
import { registerApp } from './services/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

registerApp({ ...PLATFORM_SERVICES, apiUrl });
