import { useRef, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Runs one action at a time. `isBusy` outlasts a double tap even when the server answers sooner,
 * so the second tap never repeats the action or hits the button that replaced it.
 */
export function useGuardedAction() {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before the render that disables the control.
  const isBusyRef = useRef(false);

  async function runGuarded(action: () => Promise<unknown>): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    const interval = new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    try {
      await action();
      await interval;
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runGuarded };
}
