import type { Schemas } from '../../common/api/types';
import type { OutboxWrite } from '../features/outbox';
import { baseApi, invalidateOnSuccess } from './baseApi';
import type { ApiRequest } from './client';

export type Register = Schemas['Register'];
export type RegisterSummary = Schemas['RegisterSummary'];
export type RegisterEdit = Schemas['RegisterEdit'];
export type ServiceRecord = Schemas['ServiceRecord'];
export type ServiceRecordFields = Schemas['ServiceRecordFieldsRequest'];
export type CashMove = Schemas['CashMove'];
export type PixAccount = Schemas['PixAccount'];

type RegisterPage = Schemas['PaginatedRegisterSummaryList'];

const invalidatesTags = invalidateOnSuccess('Register');

const registerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null until today's register is opened. The business date only keys the cache. */
    getCurrentRegister: build.query<Register | null, { dayKey: string | undefined }>({
      async queryFn(_args, _api, _options, sendRequest) {
        const { data, error } = await sendRequest({ url: '/register' });
        if (error) {
          return error.code === 'register_not_open' ? { data: null } : { error };
        }
        return { data: data as Register };
      },
      providesTags: ['Register'],
    }),
    getRegister: build.query<Register, string>({
      query: (id) => ({ url: `/register/${id}` }),
      providesTags: ['Register'],
    }),
    getRegisterStatus: build.query<Schemas['RegisterStatus'], void>({
      query: () => ({ url: '/register/status' }),
      providesTags: ['Register'],
    }),
    getOpenRegisters: build.query<RegisterPage, void>({
      query: () => ({ url: '/register/history', params: { state: 'open' } }),
      providesTags: ['Register'],
    }),
    getRegisterHistory: build.infiniteQuery<RegisterPage, void, string>({
      infiniteQueryOptions: {
        // A page parameter is the query string of the server's `next` link.
        initialPageParam: '',
        getNextPageParam: ({ next }) => next?.slice(next.indexOf('?')),
      },
      query: ({ pageParam }) => ({ url: `/register/history${pageParam}` }),
      providesTags: ['Register'],
    }),
    openRegister: build.mutation<Schemas['OpenedRegister'], Schemas['RegisterOpenRequest']>({
      query: (body) => ({ method: 'POST', url: '/register', body }),
      invalidatesTags,
    }),
    closeRegister: build.mutation<Register, { id: string } & Schemas['RegisterCloseRequest']>({
      query: ({ id, ...body }) => ({ method: 'POST', url: `/register/${id}/close`, body }),
      invalidatesTags,
    }),
    savePixAccount: build.mutation<PixAccount, Schemas['PixAccountRequest']>({
      query: (body) => ({ method: 'PUT', url: '/pix-account', body }),
      invalidatesTags,
    }),
    deletePixAccount: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/pix-account' }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetCurrentRegisterQuery,
  useGetRegisterQuery,
  useGetRegisterStatusQuery,
  useGetOpenRegistersQuery,
  useGetRegisterHistoryInfiniteQuery,
  useOpenRegisterMutation,
  useCloseRegisterMutation,
  useSavePixAccountMutation,
  useDeletePixAccountMutation,
} = registerApi;

/**
 * `entry` is the whole entry after the change, so that a list can show it while it waits. An edit
 * sends only `changes`.
 */
export type RegisterChange = { registerId: string } & (
  | { action: 'addCashMove' | 'deleteCashMove'; entry: CashMove }
  | { action: 'editCashMove'; entry: CashMove; changes: Schemas['PatchedCashMoveFieldsRequest'] }
  | { action: 'editServiceRecord'; entry: ServiceRecord; changes: Partial<ServiceRecordFields> }
  | { action: 'deleteServiceRecord'; entry: ServiceRecord }
  | { action: 'correctAmounts'; amounts: Schemas['PatchedRegisterCorrectionRequest'] }
);

function buildChangeRequest(change: RegisterChange): ApiRequest {
  switch (change.action) {
    case 'addCashMove': {
      const { id, createdAt, type, amountCents, note, memberId } = change.entry;
      const body: Schemas['CashMoveCreateRequest'] = {
        type,
        amountCents,
        note,
        memberId,
        id,
        createdAt,
      };
      return { method: 'POST', url: `/register/${change.registerId}/cash-moves`, body };
    }
    case 'editCashMove':
      return { method: 'PATCH', url: `/cash-moves/${change.entry.id}`, body: change.changes };
    case 'deleteCashMove':
      return { method: 'DELETE', url: `/cash-moves/${change.entry.id}` };
    case 'editServiceRecord':
      return { method: 'PATCH', url: `/service-records/${change.entry.id}`, body: change.changes };
    case 'deleteServiceRecord':
      return { method: 'DELETE', url: `/service-records/${change.entry.id}` };
    case 'correctAmounts':
      return { method: 'PATCH', url: `/register/${change.registerId}`, body: change.amounts };
  }
}

export const changeRegisterWrite: OutboxWrite<RegisterChange> = {
  kind: 'register.change',
  buildRequest: buildChangeRequest,
  invalidatedTags: ['Register', 'Expense', 'Statistics'],
};
