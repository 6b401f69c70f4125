import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '@/strings/format';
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
