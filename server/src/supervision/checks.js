import { ARMING_CHECKS } from './armingChecks.js';
import { DEVICE_CHECKS, FORCED_LOCK_CHECK } from './deviceChecks.js';

/**
 * One condition, as pure functions of `state`: `{ site, devices, now, isArmed }`.
 *
 * @typedef {object} Check
 * @property {string} kind
 * @property isMatch `(device, state, wasMatch)`: whether the device has the condition.
 * @property describe `(devices, state)`: the reason that members read.
 * @property {string} advice What members should know or do.
 * @property {'arm' | 'disarm'} [remedy] The command that resolves the condition.
 * @property {number} [gracePeriodMs] How long the condition lasts before it is a problem.
 * @property {string} [alertType] Absent when the problem raises no alert.
 * @property {number} [alertDelayMs] How long the condition lasts before its alert.
 * @property [isAlertDeferred] `(device, state)`: whether the alert waits beyond its delay.
 * @property [describeAlert] Replaces `describe` for the alert.
 */

/** Most urgent first, which is the order of `site.problems`. */
export const CHECKS = [FORCED_LOCK_CHECK, ...ARMING_CHECKS, ...DEVICE_CHECKS];
