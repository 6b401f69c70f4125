import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/ui/sheets/option-list';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { SheetAction } from './control-action';

const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

export function SpeedAction({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const current = usePlayerState(player, (state) => state.speed);
  const label = t('player.speed');
  return (
    <SheetAction icon={Gauge} label={label} value={`${current}×`}>
      {(close) => (
        <OptionList
          label={label}
          options={SPEEDS}
          value={current}
          onChoose={(speed) => player.adjust({ speed })}
          onDone={close}
        />
      )}
    </SheetAction>
  );
}
