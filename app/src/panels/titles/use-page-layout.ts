import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';

export const BAR_HEIGHT = 60;

interface PageLayout {
  /** From the edge of the window to the content, clear of a notch at the side. */
  gutter: number;
  /** Between cards. */
  gap: number;
  posterWidth: number;
  stillWidth: number;
  /** How many `MediaRow`s stand side by side. */
  rowColumns: number;
  /** Where the bar that lies on a hero ends. */
  barBottom: number;
  heroHeight: number;
  /** The hero's words lie beside the subject of its picture instead of under it. */
  sideways: boolean;
}

/** The measures of a page whose artwork runs from edge to edge. */
export function usePageLayout(): PageLayout {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const sizes = useWide()
    ? { gutter: 2 * space.xl, gap: space.lg, posterWidth: 168, stillWidth: 280 }
    : { gutter: space.lg, gap: space.sm, posterWidth: 108, stillWidth: 200 };
  return {
    ...sizes,
    gutter: sizes.gutter + Math.max(left, right),
    rowColumns: Math.max(1, Math.floor(width / 380)),
    barBottom: top + BAR_HEIGHT,
    heroHeight: Math.round(
      width > height ? Math.max(height * 0.66, 300) : Math.min(width * 1.2, height * 0.56),
    ),
    sideways: width >= 700 && width > height,
  };
}
