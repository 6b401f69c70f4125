import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { colors, radius, TOUCH, type Color } from '@/ui/tokens';
import { useHoldControls } from './use-auto-hide';

const KNOB = 16;

const withinTrack = (share: number): number => Math.max(0, Math.min(1, share));

/** Every place on it is a share of its length, from 0 to 1. */
interface Props extends ViewProps {
  share: number;
  loadedShare?: number;
  color: Color;
  onDrag: (share: number) => void;
  /** Given null when the system takes the touch away. */
  onDrop?: (share: number | null) => void;
  /** What is shown at the finger, or at a mouse that hovers. */
  preview?: (share: number, trackWidth: number) => ReactNode;
}

export function Slider(props: Props): ReactNode {
  const { share, loadedShare = 0, color, onDrag, onDrop, preview, style, ...view } = props;
  const [width, setWidth] = useState(0);
  const [dragging, setDragging] = useState(false);
  const [hovered, setHovered] = useState<number | null>(null);
  const left = useRef(0);
  useHoldControls(dragging);

  const pointed = dragging ? share : hovered;
  const fill = { backgroundColor: colors[color] };
  const shareAt = ({ nativeEvent }: GestureResponderEvent): number =>
    withinTrack((nativeEvent.pageX - left.current) / width);

  function drop(at: number | null): void {
    setDragging(false);
    onDrop?.(at);
  }

  return (
    <View
      {...view}
      tabIndex={0}
      style={[styles.slider, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPointerMove={({ nativeEvent: { pointerType, offsetX } }) =>
        pointerType === 'mouse' && preview && setHovered(withinTrack(offsetX / width))
      }
      onPointerLeave={() => setHovered(null)}
      onStartShouldSetResponder={() => width > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragging(true);
        onDrag(shareAt(event));
        // Keeps the drag from a scroll view around it, on Android.
        return true;
      }}
      onResponderMove={(event) => onDrag(shareAt(event))}
      onResponderRelease={(event) => drop(shareAt(event))}
      onResponderTerminate={() => drop(null)}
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
