import { moderationApi, type BlockedWord } from '@movietv/domain/chat/moderation-api';
import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { usePages } from '@/data/queries';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';

export function WordList(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(t('moderation.searchWords'));
  const [removing, setRemoving] = useState<BlockedWord>();
  return (
    <>
      <SearchedList
        search={search}
        query={usePages(moderationApi.words, { query: { q: search.q } }, { keepPrevious: true })}
        skeleton={<RowsSkeleton padded />}
        empty={<EmptyState icon={Ban} title={t('moderation.noWords')} hint={t('moderation.noWordsHint')} />}
        keyExtractor={(word) => word.id}
        renderItem={({ item }) => (
          <Row style={styles.row}>
            <Column fill>
              <Text>{item.word}</Text>
            </Column>
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t('moderation.removeWord', { word: item.word })}
              onPress={() => setRemoving(item)}
            />
          </Row>
        )}
      />
      {removing && <RemoveSheet {...removing} onClose={() => setRemoving(undefined)} />}
    </>
  );
}

function RemoveSheet({ id, word, onClose }: BlockedWord & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const remove = useAction(moderationApi.removeWord, onClose);
  return (
    <ConfirmSheet
      title={t('moderation.removeWord', { word })}
      message={t('moderation.removeWordBody')}
      confirmLabel={t('common.remove')}
      action={remove}
      onConfirm={() => remove.mutate({ params: { id } })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
});
