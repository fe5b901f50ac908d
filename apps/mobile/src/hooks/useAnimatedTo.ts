import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

export const useNativeDriver = Platform.OS !== 'web';

/** A value that springs to `target`, for transforms and opacity. */
export function useAnimatedTo(target: number, from: number = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 18,
      bounciness: 3,
      useNativeDriver,
    });
    spring.start();
    return () => spring.stop();
  }, [value, target]);
  return value;
}
