import type { Marks } from '@movietv/domain/clips/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Source } from '@/player/core/programme';
import { ThumbnailTile } from '@/player/thumbnail-tile';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Row } from '@/ui/stack';
import { colors, radius, TOUCH } from '@/ui/tokens';
import { HANDLE_WIDTH, MarkHandle } from './mark-handle';
import { playheadSec, stretchAround, type Mark } from './marking';

const HEIGHT = 52;
const WIDEST_TILE = 80;

interface Props extends PlayerProps {
  source: Source;
  marks: Marks;
  durationSec: number;
  onMove: (mark: Mark, second: number) => void;
  onSeek: (second: number) => void;
}

interface Drag {
  /** Without one, the playhead is dragged. */
  mark?: Mark;
  fromSec: number;
  fromX: number;
  /** The strip holds still until the finger lifts. */
  shown: Marks;
}

/** Frames around the clip, with a handle at each mark. A touch anywhere else moves the playhead. */
export function Filmstrip({ player, source, marks, durationSec, onMove, onSeek }: Props): ReactNode {
  const positionSec = usePlayerState(player, playheadSec);
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState<Drag>();
  const shown = drag?.shown ?? stretchAround(marks, positionSec, durationSec);
  const pointsASecond = width / (shown.endSec - shown.startSec);
  const xOf = (second: number): number => (second - shown.startSec) * pointsASecond;
  const secondAt = (x: number): number => shown.startSec + x / pointsASecond;
  const [left, right] = [xOf(marks.startSec), xOf(marks.endSec)];
  const tiles = Math.ceil(width / WIDEST_TILE);

  function grab({ nativeEvent: { locationX, pageX } }: GestureResponderEvent): void {
    const x = locationX - HANDLE_WIDTH;
    const nearest = x < (left + right) / 2 ? 'startSec' : 'endSec';
    const handleX = nearest === 'startSec' ? left - HANDLE_WIDTH / 2 : right + HANDLE_WIDTH / 2;
    const mark = Math.abs(x - handleX) <= TOUCH / 2 ? nearest : undefined;
    const fromSec = mark ? marks[mark] : secondAt(x);
    setDrag({ mark, fromSec, fromX: pageX, shown });
    onSeek(Math.round(fromSec));
  }

  function follow({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    if (!drag) return;
    const second = Math.round(secondAt(Math.max(0, Math.min(width, xOf(drag.fromSec) + pageX - drag.fromX))));
    if (drag.mark) onMove(drag.mark, second);
    else onSeek(second);
  }

  return (
    <View
      style={styles.strip}
      onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - 2 * HANDLE_WIDTH))}
      onStartShouldSetResponder={() => width > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderRelease={() => setDrag(undefined)}
      onResponderTerminate={() => setDrag(undefined)}
    >
      <Row style={styles.frames}>
        {Array.from({ length: tiles }, (_, tile) => (
          <ThumbnailTile
            key={tile}
            source={source}
            second={secondAt(((tile + 0.5) * width) / tiles)}
            width={width / tiles}
            height={HEIGHT}
          />
        ))}
        <View style={[styles.over, styles.outside, { left: 0, width: left }]} />
        <View style={[styles.over, styles.outside, { left: right, right: 0 }]} />
        <View style={[styles.over, styles.playhead, { left: xOf(positionSec) }]} />
      </Row>
      <View style={[styles.over, styles.selection, { left }]}>
        <MarkHandle mark="startSec" second={marks.startSec} durationSec={durationSec} onMove={onMove} />
        <View style={[styles.inside, { width: right - left }]} />
        <MarkHandle mark="endSec" second={marks.endSec} durationSec={durationSec} onMove={onMove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
  frames: { height: HEIGHT, marginHorizontal: HANDLE_WIDTH, overflow: 'hidden', borderRadius: radius.sm },
  over: { position: 'absolute', top: 0, bottom: 0 },
  outside: { backgroundColor: colors.scrim },
  playhead: { width: 3, marginLeft: -1.5, backgroundColor: colors.text },
  selection: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.md },
  inside: { borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent },
});
