import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

export const withinTrack = (share: number): number => Math.max(0, Math.min(1, share));

/** Every place is a share of the track's width, from 0 to 1. */
export interface DragListeners {
  onDrag: (share: number) => void;
  /** Given null when the system takes the touch away. */
  onDrop?: (share: number | null) => void;
}

interface Drag {
  width: number;
  dragging: boolean;
  /** For a view whose children take no touches. */
  track: ViewProps;
}

/** Follows a tap or a drag along a view's width. */
export function useDragAlong({ onDrag, onDrop }: DragListeners): Drag {
  const [width, setWidth] = useState(0);
  const [dragging, setDragging] = useState(false);
  const left = useRef(0);
  const shareAt = ({ nativeEvent }: GestureResponderEvent): number =>
    withinTrack((nativeEvent.pageX - left.current) / width);

  function drop(at: number | null): void {
    setDragging(false);
    onDrop?.(at);
  }

  const track: ViewProps = {
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    onStartShouldSetResponder: () => width > 0,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setDragging(true);
      onDrag(shareAt(event));
      // Or on Android a scroll view around it takes the drag over as soon as the finger drifts.
      return true;
    },
    onResponderMove: (event) => onDrag(shareAt(event)),
    onResponderRelease: (event) => drop(shareAt(event)),
    onResponderTerminate: () => drop(null),
  };
  return { width, dragging, track };
}
