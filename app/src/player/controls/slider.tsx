import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, TOUCH, type Color } from '@/ui/tokens';
import { useDragAlong, withinTrack, type DragListeners } from '@/ui/use-drag-along';
import { useHoldControls } from './use-auto-hide';

const KNOB = 16;

/** Every place on it is a share of its length, from 0 to 1. */
interface Props extends ViewProps, DragListeners {
  share: number;
  loadedShare?: number;
  color: Color;
  /** What is shown at the finger, or at a mouse that hovers. */
  preview?: (share: number, trackWidth: number) => ReactNode;
}

export function Slider(props: Props): ReactNode {
  const { share, loadedShare = 0, color, onDrag, onDrop, preview, style, ...view } = props;
  const { width, dragging, track } = useDragAlong({ onDrag, onDrop });
  const [hovered, setHovered] = useState<number | null>(null);
  useHoldControls(dragging);

  const pointed = dragging ? share : hovered;
  const fill = { backgroundColor: colors[color] };

  return (
    <View
      {...view}
      {...track}
      tabIndex={0}
      style={[styles.slider, style]}
      onPointerMove={({ nativeEvent: { pointerType, offsetX } }) =>
        pointerType === 'mouse' && preview && setHovered(withinTrack(offsetX / width))
      }
      onPointerLeave={() => setHovered(null)}
    >
      <View style={[styles.bar, { width }]} />
      <View style={[styles.bar, { width: withinTrack(loadedShare) * width }]} />
      <View style={[styles.bar, fill, { width: withinTrack(share) * width }]} />
      <View style={[styles.knob, fill, { left: withinTrack(share) * width }, dragging && styles.held]} />
      {pointed !== null && preview?.(pointed, width)}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH, justifyContent: 'center', pointerEvents: 'box-only', cursor: 'pointer' },
  bar: { position: 'absolute', height: 4, borderRadius: radius.round, backgroundColor: colors.track },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.round,
  },
  held: { transform: [{ scale: 1.4 }] },
});
