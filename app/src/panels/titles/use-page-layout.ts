import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/platform/network';
import { useFontScale } from '@/ui/font-scale';
import { FULL_SCALE } from '@/ui/text-limit';
import { BANNER_HEIGHT } from '@/ui/notice';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';

export const BAR_HEIGHT = 60;

/** Cards widen by this share when text doubles, so that their names still say something. */
const CARD_GROWTH = 0.35;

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
  const online = useOnline();
  const fontScale = useFontScale();
  const grown = (size: number): number =>
    Math.round(size * (1 + (Math.min(FULL_SCALE, fontScale) - 1) * CARD_GROWTH));
  const sizes = useWide()
    ? { gutter: 2 * space.xl, gap: space.lg, posterWidth: 168, stillWidth: 280 }
    : { gutter: space.lg, gap: space.sm, posterWidth: 108, stillWidth: 200 };
  return {
    gap: sizes.gap,
    posterWidth: grown(sizes.posterWidth),
    stillWidth: grown(sizes.stillWidth),
    gutter: sizes.gutter + Math.max(left, right),
    rowColumns: Math.max(1, Math.floor(width / grown(380))),
    barBottom: top + BAR_HEIGHT + (online ? 0 : BANNER_HEIGHT),
    heroHeight: Math.round(
      width > height ? Math.max(height * 0.66, 300) : top + Math.min(width * 1.2, height * 0.56),
    ),
    sideways: width >= 700 && width > height,
  };
}
