import { libraryApi } from '@movietv/domain/library/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { openTitle } from '@/panels/titles/title-links';
import { LinkRow, ListRow } from '@/ui/list-row';
import { Failure } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';

export function ContinueOptions({ title, onClose }: { title: TitleCard; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const remove = useAction(libraryApi.stopContinuing, onClose);
  function showDetails(): void {
    onClose();
    openTitle(title);
  }
  return (
    <Sheet title={title.name} onClose={onClose}>
      <LinkRow icon={Info} label={t('browse.details')} onPress={showDetails} />
      <ListRow
        icon={EyeOff}
        label={t('browse.stopContinuing')}
        detail={t('browse.positionKept')}
        disabled={remove.isPending}
        onPress={() => remove.mutate({ params: { titleId: title.id } })}
      />
      <Failure error={remove.error} />
    </Sheet>
  );
}
