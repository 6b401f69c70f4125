import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import type { RecentSearches } from './use-recent-searches';

interface Props {
  recent: RecentSearches;
  onChoose: (text: string) => void;
  /** Under the searches. */
  children: ReactNode;
}

export function RecentList({ recent: { texts, remove }, onChoose, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {texts.length > 0 && (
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
  main: { flex: 1, paddingLeft: space.lg },
});
