import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { buffers } from 'redux-saga';
import { actionChannel, call, delay, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { ACTIONS, STATE_LABELS, TIMEOUT_MESSAGE } from '../../constants/devices';
import { describeFailedAction } from '../../utils/devices';
import { callApi } from '../callApi';
import {
    isInterruption,
    reconnectRequested,
    selectClockOffsetMs,
    selectIsOnline,
} from '../connection/slice';
import { commandUpdateReceived } from '../socketActions';
import { errorToastShown, toastShown } from '../toast/slice';
import { commandFinished, commandRequested } from './slice';

// The server refuses a request that reaches it later than this.
const COMMAND_EXPIRY_MS = 15_000;
// The server reports a timeout after 30 s. No result after that means that socket messages are lost.
const RESULT_TIMEOUT_MS = 35_000;

const OFFLINE_TOAST = { tone: 'warning', title: 'You are offline, so nothing was sent' };
const UNKNOWN_RESULT_TOAST = {
    tone: 'warning',
    title: 'The result is not known yet',
    message: 'The connection was interrupted. Check the state when it returns.',
};

function* postCommands({ siteId, deviceId, action }) {
    const clockOffsetMs = yield select(selectClockOffsetMs);
    const expiresAt = new Date(Date.now() + clockOffsetMs + COMMAND_EXPIRY_MS).toISOString();
    const response = yield call(callApi, {
        method: 'POST',
        path: deviceId
            ? '/sites/{siteId}/devices/{deviceId}/commands'
            : '/sites/{siteId}/cctv-commands',
        pathParams: { siteId, deviceId },
        body: { action, expiresAt },
    });
    return response.items ?? [response];
}

/** Sends the request, and returns its commands once each has its final status. */
function* executeCommands(request) {
    // Opened first, because a result can arrive on the socket before the response does.
    const updates = yield actionChannel(commandUpdateReceived.match, buffers.expanding());
    try {
        let commands = yield call(postCommands, request);
        while (commands.some(({ status }) => status === 'sent')) {
            const { payload: update } = yield take(updates);
            commands = commands.map((command) => (command.id === update.id ? update : command));
        }
        return commands;
    } finally {
        updates.close();
    }
}

function createFailureToast({ status, deviceName, action, errorMessage }) {
    if (status === 'timeout') {
        return {
            tone: 'warning',
            title: TIMEOUT_MESSAGE,
            message: `${deviceName} is shown as last reported.`,
        };
    }
    return {
        tone: 'error',
        title: describeFailedAction(deviceName, action),
        message: errorMessage,
    };
}

function* announceResult(commands) {
    const unsuccessfulCommand = commands.find(({ status }) => status !== 'confirmed');
    if (unsuccessfulCommand) {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
        yield put(toastShown(createFailureToast(unsuccessfulCommand)));
        return;
    }
    const [{ deviceName, action }] = commands;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(
        `${deviceName}: ${STATE_LABELS[ACTIONS[action].state]}`,
    );
}

function* runCommand(request) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    const { commands, isOverdue } = yield race({
        commands: call(executeCommands, request),
        isInterrupted: take(isInterruption),
        isOverdue: delay(RESULT_TIMEOUT_MS),
    });
    if (commands) yield call(announceResult, commands);
    else yield put(toastShown(UNKNOWN_RESULT_TOAST));
    if (isOverdue) yield put(reconnectRequested());
}

function* handleCommandRequest({ payload: request }) {
    try {
        if (yield select(selectIsOnline)) yield call(runCommand, request);
        else yield put(toastShown(OFFLINE_TOAST));
    } catch (error) {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
        yield put(errorToastShown(error));
    }
    yield put(commandFinished(request));
}

export function* watchCommands() {
    yield takeEvery(commandRequested.match, handleCommandRequest);
}
