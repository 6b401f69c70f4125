import type { TitleCard } from '@movietv/domain/library/title-card';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork, POSTER, WIDESCREEN } from '@/ui/artwork';
import { colorOfName, colors, translucent } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

const SIDEWAYS_SHARE = 0.78;

const shade = (opacity: number): string => translucent(colors.ground, opacity);

const UNDER_WORDS = {
  colors: [shade(0.65), shade(0), shade(0), shade(0.78), shade(1)],
  locations: [0, 0.25, 0.42, 0.72, 1],
} as const;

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

/** The picture behind a hero, shaded wherever words lie on it, and fading into the page. */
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
      <LinearGradient {...(sideways ? INTO_PAGE : UNDER_WORDS)} style={styles.shade} />
      {sideways && <LinearGradient {...BESIDE_WORDS} style={styles.shade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0 },
  crop: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { borderRadius: 0 },
  // A point larger than the picture, or rounding could leave a bright line at its edge.
  shade: { position: 'absolute', top: 0, right: 0, bottom: -1, left: -1 },
});
