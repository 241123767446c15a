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
        deleteSite: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: '/sites/{siteId}', pathParams }),
        }),
    }),
});

export const { useCreateSiteMutation, useUpdateSiteMutation, useDeleteSiteMutation } = sitesApi;
