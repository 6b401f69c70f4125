import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Transport } from '@/player/controls/transport';
import { useKeyboard } from '@/player/controls/use-keyboard';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { formatClock } from '@/strings/format';
import { IconButton } from '@/ui/button';
import { DiscardQuestion } from '@/ui/forms/unsaved-guard';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { shadow, space, TOUCH } from '@/ui/tokens';
import { useBackButton } from '@/ui/use-back-button';
import { playheadSec } from './marking';

/** Lighter in the middle than under the usual controls, since marks are set by the picture. */
const SHADE = [shadow(0.7), shadow(0.15), shadow(0.55), shadow(0.9)] as const;

const TRANSPORT_HEIGHT = 48;

interface Props extends PlayerProps {
  durationSec: number;
  /** Closing asks first. */
  unsaved: boolean;
  children: ReactNode;
}

/** Holds its children at the bottom. When the keyboard leaves little room, the top gives way. */
export function ClipOverlay({ player, durationSec, unsaved, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = unsaved ? () => setAsking(true) : player.endDetour;
  useBackButton(close);
  useKeyboard(player);
  return (
    <LinearGradient colors={SHADE} style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.overlay}>
        <Column style={styles.upperHalf} onTouchStart={() => Keyboard.dismiss()}>
          <Row style={styles.header}>
            <IconButton icon={X} label={t('common.close')} onPress={close} />
            <Text variant="heading" style={styles.title}>
              {t('clips.new')}
            </Text>
            <Clock player={player} durationSec={durationSec} />
          </Row>
        </Column>
        <Column style={styles.transport}>
          <Transport player={player} />
        </Column>
        <Column fill />
        <Column gap="sm" style={styles.tools}>
          {children}
        </Column>
      </SafeAreaView>
      {asking && <DiscardQuestion onDiscard={player.endDetour} onKeep={() => setAsking(false)} />}
    </LinearGradient>
  );
}

function Clock({ player, durationSec }: Pick<Props, 'player' | 'durationSec'>): ReactNode {
  return (
    <Text role="timer" variant="caption" style={styles.clock}>
      {`${formatClock(usePlayerState(player, playheadSec))} / ${formatClock(durationSec)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', padding: space.sm },
  header: { paddingRight: space.sm },
  title: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
  upperHalf: { flexBasis: '50%', flexShrink: 1, minHeight: TOUCH + TRANSPORT_HEIGHT / 2 },
  transport: { height: TRANSPORT_HEIGHT, marginTop: -TRANSPORT_HEIGHT / 2 },
  tools: { width: '100%', maxWidth: 960, alignSelf: 'center', padding: space.sm },
});
