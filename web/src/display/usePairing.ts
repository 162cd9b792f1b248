import { useEffect, useState } from 'preact/hooks';
import type { Schemas } from '../../../common/api/types';
import type { DisplayKind } from '../../../common/display';
import { callApi, requireApiError } from '../api/client';

const POLL_INTERVAL_MS = 3_000;

interface PairingState {
  userCode?: string;
  hasFailed: boolean;
}

/** Keeps a valid code until the owner types it, and then calls `onPaired`. Memoize `onPaired`. */
export function usePairing(kind: DisplayKind, onPaired: (token: string) => void): PairingState {
  const [state, setState] = useState<PairingState>({ hasFailed: false });

  useEffect(() => {
    let pairing: Schemas['StartedPairing'] | undefined;
    let timer: number | undefined;
    let isMounted = true;

    async function pollPairing(): Promise<void> {
      try {
        const token = pairing?.token;
        const result =
          token && (await callApi('post', '/display-pairings/status', { body: { token } }));
        if (result && result.status === 'paired') {
          onPaired(token);
          return;
        }
        if (!result || result.status === 'expired') {
          pairing = await callApi('post', '/display-pairings', { body: { kind } });
        }
        setState({ userCode: pairing?.userCode, hasFailed: false });
      } catch (error) {
        requireApiError(error);
        setState({ hasFailed: true });
      }
      if (isMounted) {
        timer = window.setTimeout(pollPairing, POLL_INTERVAL_MS);
      }
    }

    pollPairing();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [kind, onPaired]);

  return state;
}
