import {useEffect, useEffectEvent, useState} from 'react';

const REPEAT_INTERVAL_MS = 110;

interface HoldHandlers {
  onLongPress(): void;
  onPressOut(): void;
}

/** Repeats `action` while a button is held. An absent `action` ends the repetition. */
export function useHoldRepeat(action: (() => void) | undefined): HoldHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const repeatAction = useEffectEvent(() =>
    action ? action() : setIsHeld(false),
  );

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatAction(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    onLongPress() {
      action?.();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
