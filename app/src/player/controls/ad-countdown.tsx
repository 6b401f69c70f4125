import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/strings/format';
import { ProgressBar } from '@/ui/progress-bar';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { endOf } from '../core/programme';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { Pill } from './pill';

export function AdCountdown({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const leftSec = usePlayerState(player, ({ range, positionSec, hasPicture }) =>
    range?.isAd && hasPicture ? Math.ceil(endOf(range) - positionSec) : null,
  );
  return leftSec !== null && <Pill role="timer" text={t('player.adLeft', { left: formatClock(leftSec) })} />;
}

/** Stands where the timeline does, and cannot be dragged. */
export function AdProgress({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const share = usePlayerState(player, ({ range, positionSec }) =>
    range?.isAd ? Math.floor(positionSec) / endOf(range) : null,
  );
  if (share === null) return null;
  return (
    <Column gap="sm" style={styles.progress}>
      <Text variant="caption">{t('player.adHint')}</Text>
      <ProgressBar value={share} label={t('player.position')} />
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { paddingRight: space.sm, paddingBottom: space.sm } });
