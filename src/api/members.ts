import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type TeamMember = Schemas['TeamMember'];
export type Invite = Schemas['Invite'];

const membersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMembers: build.query<TeamMember[], void>({
      query: () => ({ url: '/members' }),
      providesTags: ['Member'],
    }),
    removeMember: build.mutation<void, string>({
      query: (uid) => ({ method: 'DELETE', url: `/members/${uid}` }),
      invalidatesTags: invalidateOnSuccess('Member'),
    }),
    getInvites: build.query<Invite[], void>({
      query: () => ({ url: '/invites' }),
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation<Invite, void>({
      query: () => ({ method: 'POST', url: '/invites' }),
      invalidatesTags: invalidateOnSuccess('Invite'),
    }),
    revokeInvite: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/invites/${id}` }),
      invalidatesTags: invalidateOnSuccess('Invite'),
    }),
  }),
});

export const {
  useGetMembersQuery,
  useRemoveMemberMutation,
  useGetInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = membersApi;
