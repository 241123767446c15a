import { Share } from 'react-native';
import { WebView } from 'react-native-webview';
import NativeDateTimePicker from '../components/NativeDateTimePicker';
import { signInWithProvider } from './providerSignIn';

/** The services that need a phone. An entry point adds `apiUrl` and `pushGateway`. */
export const PLATFORM_SERVICES = {
    signInWithProvider,
    shareText: (message) => Share.share({ message }),
    DateTimePicker: NativeDateTimePicker,
    WebView,
};
