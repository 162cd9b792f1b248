import { useEffect, useRef } from 'preact/hooks';
import callSoundUrl from '../../../../assets/sounds/call.wav';

const VIBRATION_PATTERN_MS = [300, 100, 300, 100, 300];

/** The stages of a ticket's wait, in order. */
export enum TurnStage {
  Waiting,
  Near,
  Called,
  Finished,
}

const callSound = new Audio();
callSound.preload = 'none';
callSound.src = callSoundUrl;

export function playAlert(): void {
  // Safari has no vibration, and any browser refuses sound before the first tap.
  navigator.vibrate?.(VIBRATION_PATTERN_MS);
  callSound.play().catch(() => {});
}

/**
 * Plays the sound and vibrates when the ticket advances to `Near` or `Called`, and on a recall,
 * which raises the `callCount` of a called ticket.
 */
export function useTurnAlert(stage: TurnStage, callCount: number): void {
  const previous = useRef({ stage, callCount });

  useEffect(() => {
    const hasAdvanced = stage > previous.current.stage && stage !== TurnStage.Finished;
    const isStillCalled = stage === TurnStage.Called && previous.current.stage === stage;
    if (hasAdvanced || (isStillCalled && callCount > previous.current.callCount)) {
      playAlert();
    }
    previous.current = { stage, callCount };
  }, [stage, callCount]);

  useEffect(() => {
    // Safari lets an element play later only if it was loaded during a user gesture.
    const unlockSound = () => callSound.load();
    document.addEventListener('click', unlockSound, { capture: true, once: true });
    return () => document.removeEventListener('click', unlockSound, { capture: true });
  }, []);
}
