import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createStreamController, type StreamController } from '../../../common/reconnect';
import { baseApi } from '../../api/baseApi';
import { storeSnapshot, type BoardSnapshot } from '../../api/board';
import { createEventStreamTransport } from '../../api/eventStream';
import { API_BASE_PATH, HEALTH_CHECK_PATH } from '../../config/api';
import type { AppThunk } from '../../store';
import { tokenRefused } from '../auth/authSlice';
import {
  clockOffsetMeasured,
  connectionStatusChanged,
  selectClockOffsetMs,
  selectIsOffline,
} from './connectionSlice';

/** A smaller difference is network latency, and storing it would re-render every clock. */
const CLOCK_TOLERANCE_MS = 1_000;

const markOnline = (): AppThunk => (dispatch, getState) => {
  const wasOffline = selectIsOffline(getState());
  dispatch(connectionStatusChanged('online'));
  if (wasOffline) {
    dispatch(baseApi.internalActions.onOnline());
  }
};

const receiveSnapshot =
  (snapshot: BoardSnapshot): AppThunk =>
  (dispatch, getState) => {
    const clockOffsetMs = Date.parse(snapshot.serverTime) - Date.now();
    if (Math.abs(clockOffsetMs - selectClockOffsetMs(getState())) > CLOCK_TOLERANCE_MS) {
      dispatch(clockOffsetMeasured(clockOffsetMs));
    }
    dispatch(storeSnapshot(snapshot));
    dispatch(markOnline());
  };

/** Calls `onChange` when the server becomes reachable or unreachable. */
function watchReachability(serverUrl: string, onChange: () => void) {
  NetInfo.configure({
    reachabilityUrl: serverUrl + HEALTH_CHECK_PATH,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // The system's own check asks whether the internet is reachable, not our server.
    useNativeReachability: false,
  });
  let wasReachable = true;
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null && isInternetReachable !== wasReachable) {
      wasReachable = isInternetReachable;
      onChange();
    }
  });
}

/** Opens the device's one event stream, which keeps the board and the connection status current. */
export const startLiveUpdates =
  (token: string): AppThunk<StreamController> =>
  (dispatch, _getState, { apiClient: { serverUrl } }) => {
    const stream = createStreamController<BoardSnapshot>({
      transport: createEventStreamTransport(`${serverUrl}${API_BASE_PATH}/business/events`, token),
      onSnapshot: (snapshot) => dispatch(receiveSnapshot(snapshot)),
      onStatusChange(status) {
        if (status === 'disconnected') {
          dispatch(connectionStatusChanged('offline'));
        }
      },
      onRefusal(httpStatus) {
        if (httpStatus === 401) {
          dispatch(tokenRefused(token));
        } else if (httpStatus === 403) {
          dispatch(baseApi.util.invalidateTags(['Session']));
        }
      },
    });
    const stopWatchingReachability = watchReachability(serverUrl, stream.connect);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        stream.connect();
      }
    });
    stream.connect();

    return {
      connect: stream.connect,
      stop() {
        appStateSubscription.remove();
        stopWatchingReachability();
        stream.stop();
        dispatch(connectionStatusChanged('unknown'));
      },
    };
  };
