import type { TitleCard } from '@movietv/domain/library/title-card';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork, POSTER, WIDESCREEN } from '@/ui/artwork';
import { colorOfName, colors, translucent } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

const SIDEWAYS_SHARE = 0.78;

const shade = (opacity: number): string => translucent(colors.ground, opacity);

const UPRIGHT = {
  colors: [shade(0.65), shade(0), shade(0), shade(0.45), shade(1)],
  locations: [0, 0.25, 0.55, 0.8, 1],
} as const;

const UNDER_WORDS = shade(0.62);
const ABOVE_WORDS = [shade(0), shade(0.12), shade(0.34), shade(0.54), UNDER_WORDS] as const;
const RAMP_HEIGHT = 96;

const INTO_PAGE = { colors: [shade(0), shade(0.5), shade(1)], locations: [0.6, 0.84, 1] } as const;

const BESIDE_WORDS = {
  colors: [shade(1), shade(0.9), shade(0.6), shade(0.2), shade(0)],
  locations: [0, 0.1, 0.24, 0.38, 0.5],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
} as const;

/** An editor's still suits any shape. Failing that, an upright hero takes the poster and a sideways one a frame. */
export const backdropOf = (
  { hasStills, stillUrl, posterUrl }: TitleCard,
  sideways: boolean,
): string | null => (sideways || hasStills ? (stillUrl ?? posterUrl) : (posterUrl ?? stillUrl));

/** The picture behind a hero, fading into the page. */
export function Backdrop({ title, height }: { title: TitleCard; height: number }): ReactNode {
  const { sideways } = usePageLayout();
  const room = useWindowDimensions().width;
  const width = sideways ? Math.round(Math.min(room * SIDEWAYS_SHARE, height * WIDESCREEN)) : room;
  const url = backdropOf(title, sideways);
  const ratio = url === title.posterUrl ? POSTER : WIDESCREEN;
  return (
    <View style={[styles.backdrop, { width, height }]}>
      <View style={[styles.crop, !url && { backgroundColor: translucent(colorOfName(title.name), 0.45) }]}>
        {url && (
          <Artwork url={url} width={Math.max(width, height * ratio)} ratio={ratio} style={styles.picture} />
        )}
      </View>
      <LinearGradient {...(sideways ? INTO_PAGE : UPRIGHT)} style={styles.shade} />
      {sideways && <LinearGradient {...BESIDE_WORDS} style={styles.shade} />}
    </View>
  );
}

/** Darkens an upright hero behind its parent's words, however many lines they take. */
export function WordsShade(): ReactNode {
  const { gutter, sideways } = usePageLayout();
  const { width } = useWindowDimensions();
  if (sideways) return null;
  return (
    <View style={[styles.words, { left: -gutter, width }]}>
      <LinearGradient colors={ABOVE_WORDS} style={styles.ramp} />
      <View style={styles.underWords} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0 },
  crop: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { borderRadius: 0 },
  // A point larger than the picture, or rounding could leave a bright line at its edge.
  shade: { position: 'absolute', top: 0, right: 0, bottom: -1, left: -1 },
  words: { position: 'absolute', top: -0.75 * RAMP_HEIGHT, bottom: 0, pointerEvents: 'none' },
  ramp: { height: RAMP_HEIGHT },
  underWords: { flex: 1, backgroundColor: UNDER_WORDS },
});
