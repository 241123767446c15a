import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';

/**
 * Every Socket.IO message becomes the action `socket/<name>`, with the message's payload. Reducers
 * and sagas take each one at once, and components render at most once a frame.
 */
export const createSocketAction = (name) => createAction(`socket/${name}`, prepareAutoBatched());

export const replayEnded = createSocketAction('replay:end');
export const siteStateReceived = createSocketAction('site:cctv');
export const siteRemoved = createSocketAction('site:removed');
export const cameraChanged = createSocketAction('camera:changed');
export const membershipChanged = createSocketAction('membership:changed');
export const membershipRemoved = createSocketAction('membership:removed');
export const deviceStateReceived = createSocketAction('device:state');
export const deviceRemoved = createSocketAction('device:removed');
export const commandUpdateReceived = createSocketAction('command:update');
export const eventReceived = createSocketAction('event:new');
export const alertReceived = createSocketAction('alert:new');
export const alertAcknowledged = createSocketAction('alert:acknowledged');
export const sessionEnded = createSocketAction('session:ended');
