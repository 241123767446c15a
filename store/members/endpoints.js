import { api } from '../api';

const MEMBER_PATH = '/sites/{siteId}/members/{memberId}';
const INVITATIONS_PATH = '/sites/{siteId}/invitations';
const INVITATION_PATH = `${INVITATIONS_PATH}/{invitationId}`;

const getSiteTags = (result, error, { siteId }) => [{ type: 'Member', id: siteId }];

const membersApi = api.injectEndpoints({
    endpoints: (build) => ({
        listUsers: build.query({
            async queryFn(pathParams, queryApi, options, runRequest) {
                const [members, invitations] = await Promise.all([
                    runRequest({ path: '/sites/{siteId}/members', pathParams }),
                    runRequest({ path: INVITATIONS_PATH, pathParams }),
                ]);
                const error = members.error ?? invitations.error;
                if (error) return { error };
                return {
                    data: { members: members.data.items, invitations: invitations.data.items },
                };
            },
            providesTags: getSiteTags,
        }),
        updateMember: build.mutation({
            query: ({ siteId, memberId, ...body }) => ({
                method: 'PATCH',
                path: MEMBER_PATH,
                pathParams: { siteId, memberId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        removeMember: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: MEMBER_PATH, pathParams }),
            invalidatesTags: getSiteTags,
        }),
        createInvitation: build.mutation({
            query: ({ siteId, ...body }) => ({
                method: 'POST',
                path: INVITATIONS_PATH,
                pathParams: { siteId },
                body,
            }),
            invalidatesTags: getSiteTags,
        }),
        resendInvitation: build.mutation({
            query: (pathParams) => ({
                method: 'POST',
                path: `${INVITATION_PATH}/renewal`,
                pathParams,
            }),
            invalidatesTags: getSiteTags,
        }),
        cancelInvitation: build.mutation({
            query: (pathParams) => ({ method: 'DELETE', path: INVITATION_PATH, pathParams }),
            invalidatesTags: getSiteTags,
        }),
    }),
});

export const {
    useListUsersQuery,
    useUpdateMemberMutation,
    useRemoveMemberMutation,
    useCreateInvitationMutation,
    useResendInvitationMutation,
    useCancelInvitationMutation,
} = membersApi;
