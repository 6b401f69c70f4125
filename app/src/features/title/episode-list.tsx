import type { TitleDetail } from '@movietv/domain/browse/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/panels/titles/section-heading';
import { watchEpisode } from '@/panels/titles/title-links';
import { describePlace, progressBarOf } from '@/panels/titles/title-text';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { MediaRow } from '@/ui/media-row';
import { Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { RANGE_LENGTH, RangePicker } from './range-picker';

/** A long series shows one range at a time, starting with the viewer's own, so any episode is two taps away. */
export function EpisodeList({ title }: { title: TitleDetail }): ReactNode {
  const { t } = useTranslation();
  const { gutter, rowColumns } = usePageLayout();
  const { episodes, upNext } = title;
  const [chosenId, setChosenId] = useState<string>();
  const index = Math.max(
    0,
    episodes.findIndex(({ id }) => id === (chosenId ?? upNext?.id)),
  );
  const start = index - (index % RANGE_LENGTH);
  return (
    <View role="region" aria-label={t('browse.episodes')}>
      <SectionHeading name={t('browse.episodes')}>
        {episodes.length > RANGE_LENGTH && (
          <RangePicker episodes={episodes} start={start} onChoose={setChosenId} />
        )}
      </SectionHeading>
      <Row wrap style={{ paddingHorizontal: gutter - space.lg }}>
        {episodes.slice(start, start + RANGE_LENGTH).map((episode) => (
          <View key={episode.id} style={{ width: `${Math.floor(100 / rowColumns)}%` }}>
            <MediaRow
              imageUrl={episode.stillUrl ?? title.stillUrl}
              title={episode.name}
              detail={describePlace(title, episode)}
              progress={episode.positionSec > 0 ? progressBarOf(episode) : undefined}
              onPress={() => watchEpisode(title, episode.id)}
            />
          </View>
        ))}
      </Row>
    </View>
  );
}
