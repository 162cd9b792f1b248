import type { operations } from '../../common/api/schema';
import type { Schemas } from '../../common/api/types';
import { baseApi, invalidateOnSuccess } from './baseApi';

export type Appointment = Schemas['Appointment'];
export type AgendaDay = Schemas['AgendaDay'];
export type EditScope = NonNullable<Schemas['EditScopeRequest']['scope']>;

type DateRange = operations['agendaList']['parameters']['query'];
type SlotQuery = { queueId: string } & operations['queuesSlotsList']['parameters']['query'];

const invalidatesTags = invalidateOnSuccess('Appointment', 'Board');

const appointmentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAgenda: build.query<AgendaDay[], DateRange>({
      query: (params) => ({ url: '/agenda', params }),
      providesTags: ['Appointment', 'BlockedDay'],
    }),
    getSlots: build.query<Schemas['Slot'][], SlotQuery>({
      query: ({ queueId, ...params }) => ({ url: `/queues/${queueId}/slots`, params }),
      // A slot that was free a while ago is of no use, offline or not.
      keepUnusedDataFor: 0,
    }),
    createAppointment: build.mutation<Appointment, Schemas['AppointmentCreateRequest']>({
      query: (body) => ({ method: 'POST', url: '/appointments', body }),
      invalidatesTags,
    }),
    updateAppointment: build.mutation<
      Appointment,
      { id: string } & Schemas['PatchedAppointmentUpdateRequest']
    >({
      query: ({ id, ...body }) => ({ method: 'PATCH', url: `/appointments/${id}`, body }),
      invalidatesTags,
    }),
    cancelAppointment: build.mutation<Appointment, { id: string; scope: EditScope }>({
      query: ({ id, ...body }) => ({ method: 'POST', url: `/appointments/${id}/cancel`, body }),
      invalidatesTags,
    }),
    checkInAppointment: build.mutation<Appointment, string>({
      query: (id) => ({ method: 'POST', url: `/appointments/${id}/check-in` }),
      invalidatesTags,
    }),
    // A mutation, because the URL is a credential and queries are persisted.
    fetchNoticePage: build.mutation<Schemas['NoticePage'], void>({
      query: () => ({ url: '/notice-page' }),
    }),
  }),
});

export const {
  useGetAgendaQuery,
  useGetSlotsQuery,
  useCreateAppointmentMutation,
  useUpdateAppointmentMutation,
  useCancelAppointmentMutation,
  useCheckInAppointmentMutation,
  useFetchNoticePageMutation,
} = appointmentsApi;
