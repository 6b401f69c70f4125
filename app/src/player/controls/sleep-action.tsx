import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/ui/sheets/option-list';
import { isLive } from '../core/programme';
import { SLEEP_MINUTES } from '../core/sleep-timer';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { SheetAction } from './control-action';

export function SleepAction({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const choice = usePlayerState(player, (state) => state.sleep?.choice ?? null);
  const hasEnd = usePlayerState(player, ({ range }) => range !== null && !isLive(range));
  const label = t('player.sleepTimer');
  const options = [
    { value: null, label: t('player.off') },
    ...SLEEP_MINUTES.map((count) => ({ value: count, label: t('common.minutes', { count }) })),
    ...(hasEnd ? [{ value: 'end' as const, label: t('player.endOfEpisode') }] : []),
  ];
  return (
    <SheetAction icon={Moon} label={label} color={choice ? 'accent' : 'text'}>
      {(close) => (
        <OptionList
          label={label}
          options={options}
          value={choice}
          onChoose={player.setSleep}
          onDone={close}
        />
      )}
    </SheetAction>
  );
}
