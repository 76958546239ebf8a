import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const TIMING = { duration: 180, easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' };

/** Returns an Animated.Value that eases to `target` whenever `target` changes. */
export function useAnimatedNumber(target, initialValue = target) {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const previousTargetRef = useRef(initialValue);

  useEffect(() => {
    if (previousTargetRef.current === target) return;
    previousTargetRef.current = target;
    Animated.timing(animatedValue, { ...TIMING, toValue: target }).start();
  }, [animatedValue, target]);

  return animatedValue;
}
