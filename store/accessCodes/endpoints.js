import { api } from '../api';

const CODES_PATH = '/sites/{siteId}/access-codes';

const getSiteTags = (result, error, { siteId }) => [{ type: 'AccessCode', id: siteId }];

const accessCodesApi = api.injectEndpoints({
    endpoints: (build) => ({
        listAccessCodes: build.query({
            query: (pathParams) => ({ path: CODES_PATH, pathParams }),
            providesTags: getSiteTags,
        }),
        generateAccessCode: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: CODES_PATH,
                pathParams: { siteId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        revokeAccessCode: build.mutation({
            query: (pathParams) => ({
                method: 'DELETE',
                path: `${CODES_PATH}/{accessCodeId}`,
                pathParams,
            }),
            invalidatesTags: getSiteTags,
        }),
    }),
});

export const { useListAccessCodesQuery, useRevokeAccessCodeMutation } = accessCodesApi;

/** Returns a thunk. It is untracked, so that the code in its result never enters the store. */
export function generateAccessCode(input) {
    return accessCodesApi.endpoints.generateAccessCode.initiate(input, { track: false });
}
