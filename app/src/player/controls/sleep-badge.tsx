import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '@/strings/format';
import { useCountdown } from '@/ui/use-countdown';
import { secondsToEnd } from '../core/sleep-timer';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { Pill } from './pill';

/** The time left on the sleep timer, or nothing if none is set. */
export function SleepBadge({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const sleep = usePlayerState(player, (state) => state.sleep);
  const toEndSec = usePlayerState(player, (state) =>
    state.sleep?.choice === 'end' ? Math.ceil(secondsToEnd(state)) : null,
  );
  const toDeadlineSec = useCountdown(sleep?.endsAt ?? 0);
  if (!sleep || toEndSec === Infinity) return null;
  const left = formatClock(toEndSec ?? toDeadlineSec);
  return <Pill role="timer" aria-label={t('player.sleepsIn', { left })} icon={Moon} text={left} />;
}
