import { api } from '../api';

const RULES_PATH = '/sites/{siteId}/rules';
const RULE_PATH = `${RULES_PATH}/{ruleId}`;

const getSiteTags = (result, error, { siteId }) => [{ type: 'Rule', id: siteId }];

const rulesApi = api.injectEndpoints({
    endpoints: (build) => ({
        listRules: build.query({
            query: (pathParams) => ({ path: RULES_PATH, pathParams }),
            transformResponse: ({ items }) => items,
            providesTags: getSiteTags,
        }),
        addRule: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: RULES_PATH,
                pathParams: { siteId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        updateRule: build.mutation({
            query: ({ siteId, ruleId, ...body }) => ({
                method: 'PATCH',
                path: RULE_PATH,
                pathParams: { siteId, ruleId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        deleteRule: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: RULE_PATH, pathParams }),
            invalidatesTags: getSiteTags,
        }),
    }),
});

export const {
    useListRulesQuery,
    useAddRuleMutation,
    useUpdateRuleMutation,
    useDeleteRuleMutation,
} = rulesApi;
