import { api } from '../api';

const liveViewApi = api.injectEndpoints({
    endpoints: (build) => ({
        createLiveViewToken: build.mutation({
            query: (pathParams) => ({
                method: 'POST',
                path: '/sites/{siteId}/live-view-tokens',
                pathParams,
            }),
        }),
    }),
});

export const { useCreateLiveViewTokenMutation } = liveViewApi;
