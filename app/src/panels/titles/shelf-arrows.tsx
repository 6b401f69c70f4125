import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { IconButton } from '@/ui/button';

interface Props {
  firstInView: StoreApi<number>;
  inView: number;
  total: number;
  /** Given the index of the card that should come first. */
  onTurn: (index: number) => void;
}

export function ShelfArrows({ firstInView, inView, total, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const first = useStore(firstInView);
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('browse.previous')}
        disabled={first <= 0}
        onPress={() => onTurn(first - inView)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('browse.next')}
        disabled={first + inView >= total}
        onPress={() => onTurn(first + inView)}
      />
    </>
  );
}
