import { imagePlaceholder, sizedImageUrl } from '@movietv/domain/media/image-address';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewProps } from 'react-native';
import { useCachedImage } from '@/platform/image-cache/images';
import { useOnline } from '@/platform/network';
import { serverUrl } from '@/platform/server-address';
import { Icon } from './icon';
import { Picture } from './picture';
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
        <FetchedPicture url={url} width={width} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.blank]}>
          <Icon icon={Film} color="muted" />
        </View>
      )}
      {children}
    </View>
  );
}

function FetchedPicture({ url, width }: { url: string; width: number }): ReactNode {
  const source = useCachedImage(serverUrl(sizedImageUrl(url, PixelRatio.getPixelSizeForLayoutSize(width))));
  const [failed, setFailed] = useState<string>();
  // One that fails offline goes back to its placeholder, and is asked for again on reconnecting.
  const waiting = useOnline((online) => !online && failed === url);
  return (
    <Picture
      id={url}
      source={waiting ? undefined : source}
      thumbhash={imagePlaceholder(url)}
      onError={() => setFailed(url)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.raised },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
