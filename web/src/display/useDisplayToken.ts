import { useCallback, useState } from 'preact/hooks';
import type { DisplayKind } from '../../../common/display';

// A browser that blocks site data throws on any use of localStorage. It pairs again after a reload.
function readToken(storageKey: string): string {
  try {
    return localStorage.getItem(storageKey) ?? '';
  } catch {
    return '';
  }
}

function writeToken(storageKey: string, token: string): void {
  try {
    localStorage.setItem(storageKey, token);
  } catch {
    // See readToken.
  }
}

/** This browser's display token and its setter. The token is empty while unpaired. */
export function useDisplayToken(kind: DisplayKind): [string, (token: string) => void] {
  const storageKey = `chamae.display.${kind}`;
  const [token, setToken] = useState(() => readToken(storageKey));
  const saveToken = useCallback(
    (nextToken: string) => {
      writeToken(storageKey, nextToken);
      setToken(nextToken);
    },
    [storageKey],
  );
  return [token, saveToken];
}
