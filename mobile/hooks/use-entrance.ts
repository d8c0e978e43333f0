import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

/** A style that lets a layer rise the last few points into place as it appears. */
export function useEntrance(distance: number): { transform: { translateY: Animated.Value }[] } {
  const [translateY] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}
