import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { colors, radius, space } from '../tokens';
import { Spinner } from './spinner';

const FULL_PULL = 96;

/** react-native-web's own does nothing. */
export function RefreshControl(props: RefreshControlProps): ReactNode {
  const { refreshing, onRefresh, progressViewOffset = 0, children } = props;
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin({ currentTarget, touches }: TouchEvent): void {
    start.current = currentTarget.firstElementChild?.scrollTop ? undefined : touches[0];
  }
  function follow({ touches }: TouchEvent): void {
    if (!start.current || !touches[0]) return;
    const down = touches[0].clientY - start.current.clientY;
    const across = Math.abs(touches[0].clientX - start.current.clientX);
    setPulled(down > across ? Math.min(1, down / FULL_PULL) : 0);
  }
  function release(): void {
    if (pulled === 1) void onRefresh?.();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <div
      style={frame}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {shown > 0 && (
        <View style={[styles.disc, { opacity: shown, top: progressViewOffset + shown * space.xxl }]}>
          <Spinner color="accent" />
        </View>
      )}
    </div>
  );
}

const frame = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
