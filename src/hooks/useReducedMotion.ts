import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import {createEmitter} from '../data/emitter';

const changes = createEmitter();
let isMotionReduced = false;

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
  changes.emit();
}

// Read at import, so that the value is known before the first animation starts.
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(changes.subscribe, () => isMotionReduced);
}
