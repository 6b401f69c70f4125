import { useEffect, useRef, useState, type ComponentRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

type Strip = ComponentRef<typeof ScrollView>;

/** Props that scroll a line of choices as far along as the chosen one stands among them. */
export function useChosenInView(
  options: readonly { value: unknown }[],
  chosen: unknown,
): ScrollViewProps & { ref: Ref<Strip> } {
  const ref = useRef<Strip>(null);
  const [shown, setShown] = useState(Infinity);
  const [whole, setWhole] = useState(0);
  const animated = !useReducedMotion();
  const index = options.findIndex(({ value }) => value === chosen);
  const x = index > 0 ? (Math.max(0, whole - shown) * index) / (options.length - 1) : 0;
  useEffect(() => void ref.current?.scrollTo({ x, animated }), [x, animated]);
  return {
    ref,
    onLayout: ({ nativeEvent }) => setShown(nativeEvent.layout.width),
    onContentSizeChange: (width) => setWhole(width),
  };
}
