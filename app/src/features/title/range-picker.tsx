import type { EpisodeCard } from '@movietv/domain/library/progress';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { ChipGrid } from '@/ui/chip-grid';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheets/sheet';

export const RANGE_LENGTH = 25;

interface Props {
  episodes: EpisodeCard[];
  /** The index at which the range on show starts. */
  start: number;
  onChoose: (firstEpisodeId: string) => void;
}

export function RangePicker({ episodes, start, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function nameOf(from: number): string {
    const numbers = episodes.slice(from, from + RANGE_LENGTH).map(({ number }) => number);
    const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
    return first === last
      ? t('common.episode', { number: first })
      : t('browse.episodeRange', { first, last });
  }
  const options = episodes.flatMap(({ id }, index) =>
    index % RANGE_LENGTH === 0 ? [{ value: id, label: nameOf(index) }] : [],
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Button label={nameOf(start)} onPress={() => setOpen(true)}>
        <Icon icon={ChevronDown} size={18} />
      </Button>
      {open && (
        <Sheet title={t('browse.episodes')} onClose={close}>
          <ChipGrid
            label={t('browse.episodes')}
            options={options}
            value={episodes[start]?.id ?? ''}
            onChange={(id) => {
              onChoose(id);
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
