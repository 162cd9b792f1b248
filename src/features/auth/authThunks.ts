import type { Schemas } from '../../../common/api/types';
import { authApi, type Session } from '../../api/auth';
import { baseApi } from '../../api/baseApi';
import type { AppThunk } from '../../store';
import { selectToken, signedIn, signedOut } from './authSlice';

/** Posts `body` to a route that answers with a token, and signs in. Rejects with an `ApiError`. */
const startSession =
  (url: string, body: unknown): AppThunk<Promise<void>> =>
  async (dispatch, getState, { apiClient, flushStorage }) => {
    const grant = await apiClient.sendRequest<Schemas['Token']>(
      { method: 'POST', url, body },
      null,
    );
    if (grant.error) {
      throw grant.error;
    }
    const { token } = grant.data;
    const session = await apiClient.sendRequest<Session>({ url: '/auth/session' }, token);
    if (session.error) {
      throw session.error;
    }

    const userId = session.data.user.id;
    if (userId !== getState().auth.userId) {
      // The previous user's cache leaves storage before this user's token enters it.
      dispatch(baseApi.util.resetApiState());
      await flushStorage();
    }
    dispatch(
      authApi.util.upsertQueryEntries([
        { endpointName: 'getSession', arg: undefined, value: session.data },
      ]),
    );
    dispatch(signedIn({ token, userId }));
    await flushStorage();
  };

export const signIn = (body: Schemas['SignInRequest']) => startSession('/auth/session', body);

export const signUp = (body: Schemas['SignUpRequest']) => startSession('/auth/users', body);

export const confirmPasswordReset = (body: Schemas['PasswordResetConfirmRequest']) =>
  startSession('/auth/password-reset/confirm', body);

/** Works offline too. It clears the cache; unsent outbox entries wait for the user's return. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { apiClient, flushStorage }) => {
    const token = selectToken(getState());
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await flushStorage();
    await apiClient.sendRequest({ method: 'DELETE', url: '/auth/session' }, token);
  };
