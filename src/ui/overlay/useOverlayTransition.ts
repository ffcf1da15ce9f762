import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { durationMs } from '../theme/tokens';

export interface OverlayTransition {
  /** Stays true during the closing animation. */
  readonly isPresented: boolean;
  /** From 0 (closed) to 1 (open). */
  readonly progress: SharedValue<number>;
}

/** The time that UIKit gets to remove a dismissed view controller. */
const NATIVE_DISMISSAL_MS = 50;

// iOS refuses to present a modal, a picker or a share sheet while another modal is being dismissed.
let pendingDismissal: Promise<void> = Promise.resolve();

export function useOverlayTransition(isOpen: boolean, onClosed?: () => void): OverlayTransition {
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that an overlay opening in the same commit already sees this dismissal.
  useLayoutEffect(() => {
    if (!isPresented) return;
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: durationMs.panel, easing: Easing.out(Easing.cubic) }),
    );
    if (isOpen) return;
    pendingDismissal = waitForTimeout(durationMs.panel).then(() => {
      setIsPresented(false);
      return waitForTimeout(NATIVE_DISMISSAL_MS);
    });
    void pendingDismissal.then(() => notifyClosed());
  }, [isOpen, isPresented, progress]);

  useEffect(() => {
    let shouldPresent = isOpen;
    void pendingDismissal.then(() => shouldPresent && setIsPresented(true));
    return () => {
      shouldPresent = false;
    };
  }, [isOpen]);

  return { isPresented, progress };
}

function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}
