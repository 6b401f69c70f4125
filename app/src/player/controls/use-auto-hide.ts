import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import { useScreenReader } from '@/ui/screen-reader';

const SHOWN_MS = 4000;

/** Keeps the controls on screen until the function that it gives is called. */
type Hold = () => () => void;

export const HoldContext = createContext<Hold | null>(null);

/** False while the surrounding controls are faded away. */
export const ControlsShown = createContext(true);

/** Keeps the surrounding controls on screen, as during a drag or under an open sheet. */
export function useHoldControls(holding: boolean): void {
  const hold = use(HoldContext);
  useEffect(() => (holding ? hold?.() : undefined), [hold, holding]);
}

interface AutoHide {
  shown: boolean;
  show: () => void;
  hide: () => void;
  hold: Hold;
}

/** Shown at first, and for a few seconds after each `show`. A phone's screen reader cannot reach what has faded. */
export function useAutoHide(): AutoHide {
  const always = useScreenReader();
  const [recent, setRecent] = useState(true);
  const [dismissed, setDismissed] = useState(false);
  const [holds, setHolds] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const hide = useCallback(() => setDismissed(true), []);
  const hideLater = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRecent(false), SHOWN_MS);
  }, []);
  const show = useCallback(() => {
    setRecent(true);
    setDismissed(false);
    hideLater();
  }, [hideLater]);
  const hold = useCallback(() => {
    setHolds((count) => count + 1);
    setDismissed(false);
    return () => {
      setHolds((count) => count - 1);
      show();
    };
  }, [show]);

  useEffect(() => {
    hideLater();
    return () => clearTimeout(timer.current);
  }, [hideLater]);

  return { shown: always || (!dismissed && (recent || holds > 0)), show, hide, hold };
}
