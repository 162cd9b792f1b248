import type { StreamController } from '../../../common/reconnect';
import { baseApi } from '../../api/baseApi';
import { storeSnapshot, type BoardSnapshot } from '../../api/board';
import type { AppThunk } from '../../store';
import { tokenRefused } from '../auth/authSlice';
import { openBusinessStream } from './businessStream';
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

/** Opens the device's one event stream, which keeps the board and the connection status current. */
export const startLiveUpdates =
  (token: string): AppThunk<StreamController> =>
  (dispatch) => {
    const stream = dispatch(
      openBusinessStream<BoardSnapshot>(token, {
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
      }),
    );

    return {
      connect: stream.connect,
      stop() {
        stream.stop();
        dispatch(connectionStatusChanged('unknown'));
      },
    };
  };
