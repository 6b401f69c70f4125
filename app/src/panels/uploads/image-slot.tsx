import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '@/ui/artwork';
import { Icon } from '@/ui/icon';
import { Spinner } from '@/ui/loading/spinner';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { FileTarget, type FileTargetProps } from './file-target';

interface Props extends Omit<FileTargetProps, 'images'> {
  /** "Choose a poster". */
  label: string;
  url: string | null;
  width: number;
  ratio: number;
  busy?: boolean;
}

/** A picture that is set or replaced by tapping it or dropping a file on it. */
export function ImageSlot({ label, url, width, ratio, busy, ...target }: Props): ReactNode {
  return (
    <FileTarget
      images
      aria-label={label}
      aria-busy={busy}
      style={[styles.slot, { width, height: width / ratio }]}
      {...target}
    >
      {url && !busy ? (
        <Artwork url={url} width={width} ratio={ratio} />
      ) : (
        <View style={[styles.slot, styles.empty]}>
          {busy ? <Spinner /> : <Icon icon={ImagePlus} color="muted" />}
          <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      )}
    </FileTarget>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: radius.md },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
});
