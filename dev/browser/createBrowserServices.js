import { maybeCompleteAuthSession } from 'expo-web-browser';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import BrowserWebView from './BrowserWebView';

/** Stand-ins for the services that need a phone. */
export function createBrowserServices() {
    // In the sign-in pop-up, this hands the provider's answer to the window that opened it.
    maybeCompleteAuthSession();

    return {
        DateTimePicker: BrowserDateTimePicker,
        WebView: BrowserWebView,
        shareText: async (message) => window.alert(message),
        // Each browser test sets this to the address of its own server.
        ...(window.testApiUrl && { apiUrl: window.testApiUrl }),
    };
}
