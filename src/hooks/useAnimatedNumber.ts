import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from './useReducedMotion';

const DURATION_MS = 500;

/** Eases from 0 to `target`, and from there to each later one. The caller renders on every frame. */
export function useAnimatedNumber(target: number): number {
  const reducedMotion = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [current, setCurrent] = useState(0);

  useEffect(() => {
    if (reducedMotion) {
      return undefined;
    }
    const listenerId = animatedValue.addListener(({value}) =>
      setCurrent(value),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.ease),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, reducedMotion, target]);

  return reducedMotion ? target : current;
}
