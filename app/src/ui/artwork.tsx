import { imagePlaceholder, sizedImageUrl } from '@movietv/domain/media/image-address';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { serverUrl } from '@/platform/server-address';
import { Icon } from './icon';
import { colors, radius } from './tokens';

export const POSTER = 2 / 3;
export const WIDESCREEN = 16 / 9;

interface Props extends ViewProps {
  url: string | null;
  /** In points. It also chooses the size that is fetched. */
  width: number;
  ratio: number;
}

/** A poster, still or photo, blurred in from its placeholder. Children lie on top of it. */
export function Artwork({ url, width, ratio, style, children, ...props }: Props): ReactNode {
  return (
    <View style={[styles.frame, { width, height: width / ratio }, style]} {...props}>
      {url ? (
        <Image
          source={serverUrl(sizedImageUrl(url, PixelRatio.getPixelSizeForLayoutSize(width)))}
          placeholder={{ thumbhash: imagePlaceholder(url) }}
          placeholderContentFit="cover"
          recyclingKey={url}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.blank]}>
          <Icon icon={Film} color="muted" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.raised },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
