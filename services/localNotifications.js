import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { describeAlertOrigin } from '../utils/alerts';

const CHANNEL_ID = 'alerts';
const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

async function promptForPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Site alerts',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
    await Notifications.requestPermissionsAsync();
}

async function isPermissionGranted() {
    return (await Notifications.getPermissionsAsync()).granted;
}

/** Resolves to false if the phone does not allow notifications. */
async function showAlert(alert) {
    if (!(await isPermissionGranted())) return false;
    await Notifications.scheduleNotificationAsync({
        identifier: alert.id,
        content: {
            title: describeAlertOrigin(alert, Date.now()),
            body: alert.message,
            sound: true,
            data: { alert },
        },
        trigger: { channelId: CHANNEL_ID },
    });
    return true;
}

/** Also reports the tap that launched the app. Returns a function that unsubscribes. */
function onTap(handler) {
    function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        handler(notification.request.content.data.alert);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createLocalNotifications() {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    let prompt;

    /** Prompts once for each launch, because Android would prompt again after a refusal. */
    async function requestPermission() {
        prompt ??= promptForPermission();
        await prompt;
        return isPermissionGranted();
    }

    return {
        requestPermission,
        showAlert,
        onTap,
        dismissAll: Notifications.dismissAllNotificationsAsync,
    };
}
