import { createSlice } from '@reduxjs/toolkit';
import { TIMEOUT_MESSAGE } from '../../constants/devices';
import { isInterruption } from '../connection/slice';
import { commandUpdateReceived, eventReceived } from '../socketActions';

/** A command goes to one device or, without a `deviceId`, to all of a site's recorders. */
const getTargetId = ({ siteId, deviceId }) => deviceId ?? siteId;

function getFailureMessage({ status, errorMessage }) {
    return status === 'timeout' ? TIMEOUT_MESSAGE : errorMessage;
}

export const commandsSlice = createSlice({
    name: 'commands',
    initialState: { requestedActionByTargetId: {}, failureByDeviceId: {} },
    reducers: {
        commandRequested(state, { payload: request }) {
            state.requestedActionByTargetId[getTargetId(request)] = request.action;
        },
        commandFinished(state, { payload: request }) {
            delete state.requestedActionByTargetId[getTargetId(request)];
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(commandUpdateReceived, (state, { payload: command }) => {
                state.failureByDeviceId[command.deviceId] = getFailureMessage(command);
            })
            .addCase(eventReceived, (state, { payload: event }) => {
                if (event.kind === 'stateChanged') delete state.failureByDeviceId[event.deviceId];
            })
            .addMatcher(isInterruption, (state) => {
                state.failureByDeviceId = {};
            }),
    selectors: {
        /** The action that this phone has asked of a site or device, until its outcome is known. */
        selectRequestedAction: (state, targetId) => state.requestedActionByTargetId[targetId],
        /** Why the device's latest command did not succeed, until it changes state or gets another. */
        selectCommandFailure: (state, deviceId) => state.failureByDeviceId[deviceId],
    },
});

export const { commandRequested, commandFinished } = commandsSlice.actions;
export const { selectRequestedAction, selectCommandFailure } = commandsSlice.selectors;
