import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/ui/sheets/option-list';
import { rungFor } from '../core/programme';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { SheetAction } from './control-action';

export function QualityAction({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const source = usePlayerState(player, (state) => state.range?.source);
  const quality = usePlayerState(player, (state) => state.quality);
  const height = (source && rungFor(source, quality)?.height) ?? null;
  const label = t('player.quality');
  const options = [
    { value: null, label: t('player.auto'), detail: t('player.autoHint') },
    ...(source?.rungs ?? []).map((rung) => ({ value: rung.height, label: `${rung.height}p` })).reverse(),
  ];
  return (
    <SheetAction icon={Settings2} label={label} value={height ? `${height}p` : t('player.auto')}>
      {(close) => (
        <OptionList
          label={label}
          options={options}
          value={height}
          onChoose={player.setQuality}
          onDone={close}
        />
      )}
    </SheetAction>
  );
}
