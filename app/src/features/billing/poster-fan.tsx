import { browseApi } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { Artwork, POSTER } from '@/ui/artwork';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/stack';
import { colors, space } from '@/ui/tokens';

const WIDTHS = [72, 92, 116, 92, 72];
const LEAST_HEIGHT = 700;

/** Some of what the pass opens, if Home has been loaded and the terms still fit under it. */
export function PosterFan(): ReactNode {
  const fits = useWindowDimensions().height / useFontScale() >= LEAST_HEIGHT;
  const rows = useEndpoint(browseApi.home, {}, { enabled: false }).data?.rows ?? [];
  const titles = rows
    .flatMap((row) => row.titles)
    .filter(({ price, posterUrl }) => price === null && posterUrl);
  const widths = titles.length < WIDTHS.length ? WIDTHS.slice(1, -1) : WIDTHS;
  if (!fits || titles.length < widths.length) return null;
  return (
    <Row aria-hidden style={styles.fan}>
      {widths.map((width, index) => (
        <Artwork
          key={index}
          url={titles[index]?.posterUrl ?? null}
          width={width}
          ratio={POSTER}
          style={[styles.poster, { zIndex: width }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fan: { justifyContent: 'center' },
  poster: { marginHorizontal: -space.md, boxShadow: `0 0 16px ${colors.black}` },
});
