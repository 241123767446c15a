import { api } from '../api';

const PREFERENCES_PATH = '/me/notification-preferences';

const alertsApi = api.injectEndpoints({
    endpoints: (build) => ({
        listAlerts: build.query({ query: () => ({ path: '/alerts' }), providesTags: ['Alert'] }),
        acknowledgeAlert: build.mutation({
            query: (pathParams) => ({
                method: 'POST',
                path: '/sites/{siteId}/alerts/{alertId}/acknowledgement',
                pathParams,
            }),
            invalidatesTags: ['Alert'],
        }),
        getPreferences: build.query({
            query: () => ({ path: PREFERENCES_PATH }),
            providesTags: ['Preferences'],
        }),
        updatePreferences: build.mutation({
            query: (body) => ({ method: 'PUT', path: PREFERENCES_PATH, body }),
            // The switch moves at once, and moves back if the save fails.
            onQueryStarted(changes, { dispatch, queryFulfilled }) {
                const patch = dispatch(
                    api.util.updateQueryData('getPreferences', undefined, (preferences) => {
                        Object.assign(preferences, changes);
                    }),
                );
                queryFulfilled.catch(patch.undo);
            },
            invalidatesTags: ['Preferences'],
        }),
    }),
});

export const {
    useListAlertsQuery,
    useAcknowledgeAlertMutation,
    useGetPreferencesQuery,
    useUpdatePreferencesMutation,
} = alertsApi;
