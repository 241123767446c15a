import { isEqual, pick } from 'lodash-es';
import moment from 'moment-timezone';
import { queryRow } from '../database/query.js';
import { createConflictError, createInvalidError, createNotFoundError } from '../errors.js';
import { appendEvent } from '../events/appendEvent.js';
import { changeSchedule } from './advanceSchedule.js';
import { findNextOccurrence, getAmendedOccurrence } from './occurrences.js';
import { deleteOverrides } from './queries.js';

// Skips are included in every `site:cctv` message, whose size is limited.
export const MAX_SKIP_COUNT = 14;

function createSkip({ site }, { newAt, newAction }) {
    if (newAt || newAction) {
        throw createInvalidError('A skipped event cannot have a new time or action.', 'skipped');
    }
    if (site.skippedOverrides.length >= MAX_SKIP_COUNT) {
        throw createConflictError(
            `Up to ${MAX_SKIP_COUNT} events can be skipped in a row. For longer, switch entries off in the weekly schedule.`,
        );
    }
    return { newAt: null, newAction: null, skipped: true };
}

function createAmendment({ site }, input, { schedule, occurrence }) {
    const at = new Date(input.newAt ?? occurrence.originalAt);
    const action = input.newAction ?? occurrence.originalAction;
    if (!(at > site.scheduleProcessedUntil)) {
        throw createInvalidError('Choose a time in the future.', 'newAt');
    }
    const followingAt = findNextOccurrence(schedule, occurrence.at).at;
    if (at >= followingAt) {
        const followingText = moment.tz(followingAt, site.timeZone).format('ddd D MMM, HH:mm');
        throw createInvalidError(
            `Choose a time before the following event (${followingText}).`,
            'newAt',
        );
    }
    const newAt = isEqual(at, occurrence.originalAt) ? null : at;
    const newAction = action === occurrence.originalAction ? null : action;
    if (!newAt && !newAction) throw createInvalidError('Change the time or the action.');
    return { newAt, newAction, skipped: false };
}

function appendOverrideEvent(transaction, { kind, cause, override }) {
    const occurrence = getAmendedOccurrence(override);
    const details = pick(occurrence, ['at', 'action', 'originalAt', 'originalAction']);
    appendEvent(transaction, { kind, cause, details });
}

/** Amends or skips the next event, which `input.originalAt` identifies. It replaces an amendment. */
export function saveOverride(transaction, input, cause) {
    const { client, site } = transaction;
    return changeSchedule(transaction, async (schedule) => {
        const occurrence = findNextOccurrence(schedule, site.scheduleProcessedUntil);
        if (!isEqual(occurrence?.originalAt, new Date(input.originalAt))) {
            throw createConflictError('That is no longer the next event, so nothing was changed.');
        }
        const { entryId, originalAt, originalAction } = occurrence;
        const { newAt, newAction, skipped } = input.skipped
            ? createSkip(transaction, input)
            : createAmendment(transaction, input, { schedule, occurrence });

        const override = await queryRow(
            client,
            `INSERT INTO schedule_overrides
                (site_id, entry_id, original_at, original_action, new_at, new_action, skipped)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (site_id, original_at)
                DO UPDATE SET new_at = $5, new_action = $6, skipped = $7
             RETURNING *`,
            [site.id, entryId, originalAt, originalAction, newAt, newAction, skipped],
        );
        const kind = skipped ? 'scheduleEventSkipped' : 'scheduleEventAmended';
        appendOverrideEvent(transaction, { kind, cause, override });
        return override;
    });
}

/** Restores the weekly occurrence, unless it would then run twice or not at all. */
export function undoOverride(transaction, overrideId, cause) {
    const { client, site } = transaction;
    return changeSchedule(transaction, async ({ overrides }) => {
        const override = overrides.find(({ id }) => id === overrideId);
        if (!override) throw createNotFoundError('That change has passed or was already undone.');
        if (getAmendedOccurrence(override).at <= site.scheduleProcessedUntil) {
            throw createConflictError('That event has already run.');
        }
        if (override.originalAt <= site.scheduleProcessedUntil) {
            throw createConflictError('The usual time has passed. Choose a new time instead.');
        }
        await deleteOverrides(client, [override]);
        appendOverrideEvent(transaction, { kind: 'scheduleEventRestored', cause, override });
    });
}
