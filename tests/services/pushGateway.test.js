import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { createLocalNotifications } from '../../services/localNotifications';
import { createPushGateway } from '../../services/pushGateway';
import { MINUTE_MS } from '../../utils/time';
import { buildAlert } from '../support/alertRecords';
import { addCleanupCallback } from '../support/cleanup';
import { startFakeBackend } from '../support/fakeBackend';
import { buildSite } from '../support/records';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const alert = buildAlert(buildSite());
const tapResponse = { notification: { request: { content: { data: { alert } } } } };

async function registerGateway({ granted = true } = {}) {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
    const { url, realtime } = await startFakeBackend({});
    const gateway = createPushGateway(url, createLocalNotifications());
    addCleanupCallback(gateway.unregister);
    const handler = jest.fn();
    gateway.onAlert(handler);
    const registration = await gateway.register('test-token');
    await waitFor(() => expect(realtime.handshakes).toHaveLength(1));
    return { gateway, realtime, handler, registration };
}

test('the handshake carries the token and asks for alerts only', async () => {
    const { realtime } = await registerGateway();

    expect(realtime.handshakes).toEqual([{ token: 'test-token', isAlertsOnly: true }]);
});

test('only a pushed alert becomes a notification', async () => {
    const { realtime, handler } = await registerGateway();

    realtime.emit('alert:new', buildAlert(buildSite()));
    realtime.emit('alert:push', alert);

    await waitFor(() => expect(handler.mock.calls).toEqual([[alert, 'shown']]));
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ content: { title: 'Yard A', body: alert.message, data: { alert } } }],
    ]);
});

test('the notification of a late alert says how old it is', async () => {
    const { realtime, handler } = await registerGateway();
    const createdAt = new Date(Date.now() - 5 * MINUTE_MS).toISOString();

    realtime.emit('alert:push', { ...alert, createdAt });

    await waitFor(() => expect(handler).toHaveBeenCalled());
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ content: { title: 'Yard A · 5 min ago' } }],
    ]);
});

test('without permission an alert still reaches the handler', async () => {
    const { realtime, handler, registration } = await registerGateway({ granted: false });

    realtime.emit('alert:push', alert);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(alert, 'notShown'));
    expect(registration).toEqual({ isPermissionGranted: false });
});

test('an alert whose notification fails still reaches the handler', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Native failure'));
    const { realtime, handler } = await registerGateway();

    realtime.emit('alert:push', alert);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(alert, 'notShown'));
});

test('registering again does not prompt again', async () => {
    const { gateway } = await registerGateway();

    await gateway.register('test-token');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('after registering again each alert is delivered once', async () => {
    const { gateway, realtime, handler } = await registerGateway();
    const laterAlert = buildAlert(buildSite());

    await gateway.register('test-token');
    await waitFor(() => expect(realtime.handshakes).toHaveLength(2));
    realtime.emit('alert:push', alert);
    realtime.emit('alert:push', laterAlert);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(laterAlert, 'shown'));
    expect(handler).toHaveBeenCalledTimes(2);
});

test('a later handshake asks for the alerts since the last replay', async () => {
    const { gateway, realtime, handler } = await registerGateway();
    const serverTime = '2027-01-11T12:00:00.000Z';
    realtime.emit('replay:end', { serverTime });
    realtime.emit('alert:push', alert);
    await waitFor(() => expect(handler).toHaveBeenCalled());

    await gateway.register('test-token');

    await waitFor(() => expect(realtime.handshakes[1]).toMatchObject({ alertsSince: serverTime }));
});

test('an alert that is pushed again is not shown again', async () => {
    const { realtime, handler } = await registerGateway();
    const laterAlert = buildAlert(buildSite());

    realtime.emit('alert:push', alert);
    realtime.emit('alert:push', alert);
    realtime.emit('alert:push', laterAlert);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(laterAlert, 'shown'));
    expect(handler).toHaveBeenCalledTimes(2);
});

test('a tap on a notification reaches the handler', async () => {
    const { handler } = await registerGateway();

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapResponse);

    expect(handler).toHaveBeenCalledWith(alert, 'tapped');
});

test('the tap that launched the app reaches the handler and is cleared', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

    const { handler } = await registerGateway();

    expect(handler).toHaveBeenCalledWith(alert, 'tapped');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('unregistering removes the notifications from the phone', async () => {
    const { gateway } = await registerGateway();

    gateway.unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
