import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabStrip } from '@/ui/choices';
import { Header, Screen } from '@/ui/screen';
import { MutedViewers } from './muted-viewers';
import { ReportQueue } from './report-queue';
import { WordForm } from './word-form';
import { WordList } from './word-list';

const TABS = ['reports', 'mutes', 'words'] as const;
const LISTS = { reports: ReportQueue, mutes: MutedViewers, words: WordList };

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
  const List = LISTS[tab];
  return (
    <Screen>
      <Header title={t('editor.moderation')} back={false} />
      <TabStrip
        options={TABS.map((value) => ({ value, label: t(`moderation.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View style={styles.list}>
        <WordForm shown={tab === 'words'} />
        <List />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, maxWidth: 820 } });
