import { useEffect } from 'preact/hooks';

/** Keeps the screen on, in browsers that have the Screen Wake Lock API. */
export function useWakeLock(): void {
  useEffect(() => {
    // The browser releases the lock when the page is hidden, and refuses one until it is visible.
    const requestLock = () => navigator.wakeLock?.request('screen').catch(() => {});
    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => document.removeEventListener('visibilitychange', requestLock);
  }, []);
}
