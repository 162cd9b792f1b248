import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import {
  createStreamController,
  type StreamController,
  type StreamOptions,
} from '../../../common/reconnect';
import { createEventStreamTransport } from '../../api/eventStream';
import { API_BASE_PATH, HEALTH_CHECK_PATH } from '../../config/api';
import type { AppThunk } from '../../store';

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

/**
 * Opens the event stream of `token`, which is a member's or a display's. It reconnects at once when
 * the server's reachability changes or the app returns to the foreground.
 */
export const openBusinessStream =
  <Snapshot>(
    token: string,
    handlers: Omit<StreamOptions<Snapshot>, 'transport'>,
  ): AppThunk<StreamController> =>
  (_dispatch, _getState, { apiClient: { serverUrl } }) => {
    const stream = createStreamController({
      ...handlers,
      transport: createEventStreamTransport(`${serverUrl}${API_BASE_PATH}/business/events`, token),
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
      },
    };
  };
