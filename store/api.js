import { createApi } from '@reduxjs/toolkit/query/react';

export const TAG_TYPES = ['AccessCode', 'Alert', 'Member', 'Preferences', 'Rule', 'Schedule'];

async function runRequest(request, { extra }) {
    try {
        return { data: (await extra.sendRequest(request)) ?? null };
    } catch ({ errorCode, message, field }) {
        return { error: { errorCode, message, field } };
    }
}

/** Each feature injects its endpoints. A site's lists are tagged `{ type, id: siteId }`. */
export const api = createApi({ baseQuery: runRequest, tagTypes: TAG_TYPES, endpoints: () => ({}) });
