import type { Schemas } from '../../../common/api/types';
import type { DisplayKind } from '../../../common/display';
import type { ApiRequest } from '../../api/client';
import { displaysApi } from '../../api/displays';
import { createLocalError } from '../../api/errors';
import type { AppThunk } from '../../store';
import { displayModeEnded, displayModeStarted, pinRefused } from './displayModeSlice';

/** Replaces the staff screens with a TV panel or a station. Rejects with an `ApiError`. */
export const startDisplayMode =
  (kind: DisplayKind, pin: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { flushStorage }) => {
    const request = displaysApi.endpoints.startAppDisplay.initiate({ kind }, { track: false });
    const { token } = await dispatch(request).unwrap();
    dispatch(displayModeStarted({ kind, token, pin }));
    await flushStorage();
  };

/** Returns to the staff screens, offline too. Rejects with an `ApiError` unless `pin` is right. */
export const endDisplayMode =
  (pin: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { flushStorage }) => {
    const { mode, pinLockedUntil } = getState().displayMode;
    if (Date.now() < pinLockedUntil) {
      throw createLocalError('throttled');
    }
    if (pin !== mode?.pin) {
      dispatch(pinRefused(Date.now()));
      await flushStorage();
      throw { ...createLocalError('wrong_pin'), fieldErrors: { pin: 'wrong_pin' } };
    }
    dispatch(displayModeEnded());
    dispatch(displaysApi.endpoints.stopAppDisplay.initiate(undefined, { track: false }));
    await flushStorage();
  };

/** Rejects with an `ApiError`. */
export const issueStationTicket =
  (
    token: string,
    body: Schemas['StationJoinRequest'],
  ): AppThunk<Promise<Schemas['StationTicket']>> =>
  async (_dispatch, _getState, { apiClient }) => {
    const request: ApiRequest = { method: 'POST', url: '/public/station/tickets', body };
    const result = await apiClient.sendRequest<Schemas['StationTicket']>(request, token);
    if (result.error) {
      throw result.error;
    }
    return result.data;
  };
