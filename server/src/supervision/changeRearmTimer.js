import { createConflictError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { setRearmAt } from './rearmSite.js';
import { getEffectiveRearmAt } from './recorderStates.js';
import { rearmDelayMinutesSchema } from './schemas.js';

const EXTENSION_MS = 30 * MINUTE_MS;
const MAX_DELAY_MS = rearmDelayMinutesSchema.maximum * MINUTE_MS;

export function extendRearm(transaction, cause) {
    const { site, now } = transaction;
    if (!getEffectiveRearmAt(site)) {
        throw createConflictError('This site is not waiting to re-arm.');
    }
    const rearmAt = addMilliseconds(site.rearmAt, EXTENSION_MS);
    if (rearmAt - now > MAX_DELAY_MS) {
        throw createConflictError('Re-arming cannot be put off by more than 8 hours.');
    }
    setRearmAt(site, rearmAt);
    appendEvent(transaction, { kind: 'rearmExtended', cause, details: { rearmAt } });
}

/** A running timer starts again from now, so that a shorter delay never arms without a warning. */
export function changeRearmDelay(transaction, rearmDelayMinutes, cause) {
    const { site } = transaction;
    if (rearmDelayMinutes === site.rearmDelayMinutes) return;
    site.rearmDelayMinutes = rearmDelayMinutes;
    setRearmAt(site, null);
    appendEvent(transaction, { kind: 'rearmDelayChanged', cause, details: { rearmDelayMinutes } });
}
