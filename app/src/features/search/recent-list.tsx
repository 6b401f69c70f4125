import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { EmptyState } from '@/ui/loading/empty-state';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import type { RecentSearches } from './use-recent-searches';

interface Props {
  recent: RecentSearches;
  onChoose: (text: string) => void;
}

export function RecentList({ recent: { texts, remove }, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {texts.length === 0 ? (
        <EmptyState icon={Search} title={t('search.start')} hint={t('search.startHint')} />
      ) : (
        <Row>
          <Text variant="heading" style={styles.main}>
            {t('search.recent')}
          </Text>
          <Button look="quiet" label={t('search.forgetAll')} onPress={() => remove(...texts)} />
        </Row>
      )}
      {texts.map((text) => (
        <Row key={text}>
          <ListRow icon={Clock} label={text} style={styles.main} onPress={() => onChoose(text)} />
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={t('search.forget', { text })}
            onPress={() => remove(text)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  main: { flex: 1, paddingLeft: space.lg },
});
