import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';

/** A picture cannot scroll, so the words on it grow less with large text than those of a page. */
const MOST_GROWTH = 1.35;

/** Words that lie on a video. Their digits keep one width, so that a running clock does not tremble. */
export function OverlayText({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return <Text maxFontSizeMultiplier={MOST_GROWTH} style={[styles.digits, style]} {...props} />;
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
