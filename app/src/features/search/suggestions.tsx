import { browseApi } from '@movietv/domain/browse/api';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { openTitle } from '@/panels/titles/title-links';
import { formatRating } from '@/panels/titles/title-text';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { joinFacts } from '@/strings/format';
import { EmptyState } from '@/ui/loading/empty-state';
import { MediaRow, MediaRowsSkeleton } from '@/ui/media-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const COUNT = 12;

/** The best rated of Home's titles, for a viewer who has typed nothing yet. */
export function Suggestions(): ReactNode {
  const { t } = useTranslation();
  const { rowColumns } = usePageLayout();
  const { data, isLoading } = useEndpoint(browseApi.home, {});
  const titles = (data?.rows ?? [])
    .flatMap((row) => row.titles)
    .sort((a, b) => (b.rating ?? 0) - (a.rating ?? 0))
    .slice(0, COUNT);
  if (isLoading) return <MediaRowsSkeleton />;
  if (titles.length === 0)
    return <EmptyState icon={Search} title={t('search.start')} hint={t('search.startHint')} />;
  return (
    <>
      <Column style={styles.heading}>
        <Text variant="heading">{t('search.start')}</Text>
        <Text variant="caption" color="muted">
          {t('search.startHint')}
        </Text>
      </Column>
      <Row wrap>
        {titles.map((title) => (
          <View key={title.id} style={{ width: `${Math.floor(100 / rowColumns)}%` }}>
            <MediaRow
              imageUrl={title.stillUrl ?? title.posterUrl}
              title={title.name}
              detail={joinFacts(t(`kind.${title.kind}`), title.year, formatRating(title.rating))}
              onPress={() => openTitle(title)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ heading: { padding: space.lg, paddingBottom: space.sm } });
