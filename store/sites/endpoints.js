import { api } from '../api';

export const sitesApi = api.injectEndpoints({
    endpoints: (build) => ({
        createSite: build.mutation({ query: (body) => ({ method: 'POST', path: '/sites', body }) }),
        updateSite: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'PATCH',
                path: '/sites/{siteId}',
                pathParams: { siteId },
                body,
            }),
        }),
        extendRearm: build.mutation({
            query: (pathParams) => ({
                method: 'POST',
                path: '/sites/{siteId}/rearm-extensions',
                pathParams,
            }),
        }),
        deleteSite: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: '/sites/{siteId}', pathParams }),
        }),
    }),
});

export const {
    useCreateSiteMutation,
    useUpdateSiteMutation,
    useExtendRearmMutation,
    useDeleteSiteMutation,
} = sitesApi;
