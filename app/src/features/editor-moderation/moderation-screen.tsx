import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/panels/editor/header-buttons';
import { TabStrip } from '@/ui/choices';
import { Header, Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';
import { MutedViewers } from './muted-viewers';
import { ReportQueue } from './report-queue';
import { WordList } from './word-list';
import { WordsSheet } from './words-sheet';

const TABS = ['reports', 'mutes', 'words'] as const;
const LISTS = { reports: ReportQueue, mutes: MutedViewers, words: WordList };

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');
  const [adding, setAdding] = useState(false);
  const List = LISTS[tab];
  return (
    <Screen>
      <Header title={t('editor.moderation')} back={false}>
        {tab === 'words' && <AddButton label={t('moderation.addWords')} onPress={() => setAdding(true)} />}
      </Header>
      <TabStrip
        options={TABS.map((value) => ({ value, label: t(`moderation.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View style={styles.list}>
        <List />
      </View>
      {adding && <WordsSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingTop: space.sm } });
