import type { TitleSummary } from '@movietv/domain/browse/api';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork, POSTER, WIDESCREEN } from '@/ui/artwork';
import { colorOfName, colors, translucent } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

const shade = (opacity: number): string => translucent(colors.ground, opacity);

/** An editor's still suits any shape. Failing that, an upright hero takes the poster and a wide one a frame. */
export function backdropOf(
  { stillUrls, stillUrl, posterUrl }: TitleSummary,
  sideways: boolean,
): string | null {
  return sideways ? (stillUrl ?? posterUrl) : (stillUrls[0] ?? posterUrl ?? stillUrl);
}

/** The picture behind a hero, shaded wherever words lie on it, and fading into the page. */
export function Backdrop({ title, height }: { title: TitleSummary; height: number }): ReactNode {
  const { width } = useWindowDimensions();
  const { sideways } = usePageLayout();
  const url = backdropOf(title, sideways);
  const ratio = url === title.posterUrl ? POSTER : WIDESCREEN;
  return (
    <View style={[styles.backdrop, { height }]}>
      <View style={[styles.crop, !url && { backgroundColor: translucent(colorOfName(title.name), 0.45) }]}>
        {url && (
          <Artwork url={url} width={Math.max(width, height * ratio)} ratio={ratio} style={styles.picture} />
        )}
      </View>
      <LinearGradient
        colors={[shade(0.65), shade(0), shade(0), shade(sideways ? 0.45 : 0.78), shade(1)]}
        locations={[0, 0.25, 0.45, 0.75, 1]}
        style={StyleSheet.absoluteFill}
      />
      {sideways && (
        <LinearGradient
          colors={[shade(0.92), shade(0.66), shade(0)]}
          locations={[0, 0.38, 0.72]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  // A point short of the shade, or rounding could leave a bright line under it.
  crop: { flex: 1, marginBottom: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { borderRadius: 0 },
});
