import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDESCREEN } from '@/ui/artwork';
import { colors, TOUCH } from '@/ui/tokens';
import { useUpright } from '@/ui/window-shape';

const WIDEST_ASIDE = 380;

interface Props {
  /** Below the video in portrait, and beside it in landscape. */
  aside?: ReactNode;
  /** Of a video that has an aside below it. */
  leastHeight: number;
  /** The video, which should fill the room that it is given. */
  children: ReactNode;
}

/** Shares the screen between a video and an aside, and keeps the aside clear of the keyboard and the home bar. */
export function Stage({ aside, leastHeight, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const height = Math.max(leastHeight, width / WIDESCREEN);
  const { top, right, bottom } = useSafeAreaInsets();
  const upright = useUpright();
  const beside = {
    width: Math.min(0.35 * width, WIDEST_ASIDE) + right,
    paddingTop: top,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-bottom}
      style={[styles.stage, !upright && styles.sideBySide]}
    >
      <View style={aside && upright ? [styles.box, { height, marginTop: top }] : styles.stage}>
        {children}
      </View>
      {!!aside && (
        <View style={[styles.aside, { paddingBottom: bottom }, upright ? styles.below : beside]}>
          {aside}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.black },
  sideBySide: { flexDirection: 'row' },
  // Above the keyboard of a small phone, the video gives way to what is being typed.
  box: { flexShrink: 1 },
  aside: { backgroundColor: colors.ground },
  below: { flex: 1, minHeight: 4 * TOUCH },
});
