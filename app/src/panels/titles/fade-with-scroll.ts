import { Animated, Platform, type ScrollViewProps } from 'react-native';

const DISTANCE = 160;

interface Fade extends Pick<ScrollViewProps, 'onScroll'> {
  opacity: Animated.AnimatedInterpolation<number>;
}

/** An opacity that grows from 0 to 1 as a page starts to scroll. */
export function fadeWithScroll(): Fade {
  const y = new Animated.Value(0);
  const opacity = y.interpolate({ inputRange: [0, DISTANCE], outputRange: [0, 1], extrapolate: 'clamp' });
  if (Platform.OS !== 'web') {
    const offset = { nativeEvent: { contentOffset: { y } } };
    return { opacity, onScroll: Animated.event([offset], { useNativeDriver: true }) };
  }
  // Without a native driver each value costs a render, so none is set that would change nothing.
  let shown = 0;
  return {
    opacity,
    onScroll({ nativeEvent }) {
      const scrolled = Math.min(nativeEvent.contentOffset.y, DISTANCE);
      if (scrolled !== shown) y.setValue((shown = scrolled));
    },
  };
}
