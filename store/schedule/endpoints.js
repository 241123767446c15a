import { api } from '../api';

const ENTRIES_PATH = '/sites/{siteId}/schedule-entries';
const ENTRY_PATH = `${ENTRIES_PATH}/{entryId}`;
const OVERRIDES_PATH = '/sites/{siteId}/schedule-overrides';

const getSiteTags = (result, error, { siteId }) => [{ type: 'Schedule', id: siteId }];

const scheduleApi = api.injectEndpoints({
    endpoints: (build) => ({
        listScheduleEntries: build.query({
            query: (pathParams) => ({ path: ENTRIES_PATH, pathParams }),
            transformResponse: ({ items }) => items,
            providesTags: getSiteTags,
        }),
        addScheduleEntries: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: ENTRIES_PATH,
                pathParams: { siteId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        updateScheduleEntry: build.mutation({
            query: ({ siteId, entryId, ...body }) => ({
                method: 'PATCH',
                path: ENTRY_PATH,
                pathParams: { siteId, entryId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        deleteScheduleEntry: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: ENTRY_PATH, pathParams }),
            invalidatesTags: getSiteTags,
        }),
        // The result of an override arrives on the socket, as the site's `nextEvent`.
        saveScheduleOverride: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: OVERRIDES_PATH,
                pathParams: { siteId },
                body,
            }),
        }),
        undoScheduleOverride: build.mutation({
            query: (pathParams) => ({
                method: 'DELETE',
                path: `${OVERRIDES_PATH}/{overrideId}`,
                pathParams,
            }),
        }),
    }),
});

export const {
    useListScheduleEntriesQuery,
    useAddScheduleEntriesMutation,
    useUpdateScheduleEntryMutation,
    useDeleteScheduleEntryMutation,
    useSaveScheduleOverrideMutation,
    useUndoScheduleOverrideMutation,
} = scheduleApi;
