import { episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { momentsApi, type Moment } from '@movietv/domain/catalog/moments-api';
import type { Span } from '@movietv/domain/catalog/spans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { formatClock } from '@/strings/format';
import { Section } from '@/ui/section';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colorOfName } from '@/ui/tokens';
import { overlapsOf } from './lanes';
import { MarkRow } from './mark-row';

interface Props {
  episode: MarkedEpisode;
  onSeek: (seconds: number) => void;
  onEdit: (moment: Moment) => void;
}

const formatSpan = ({ startSec, endSec }: Span): string =>
  `${formatClock(startSec)} – ${formatClock(endSec)}`;

export function MarksList({
  episode: { id, intro, creditsStartSec, moments },
  onSeek,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  return (
    <Section title={t('timeline.marked')}>
      {moments.length === 0 && <Text color="muted">{t('timeline.noMoments')}</Text>}
      <Column gap="sm">
        {intro && (
          <MarkRow
            label={t('timeline.intro')}
            time={formatSpan(intro)}
            onPress={() => onSeek(intro.startSec)}
            onDelete={() => call(episodesApi.mark, { params, body: { intro: null, was: { intro } } })}
          />
        )}
        {moments.map((moment) => {
          const { own, others } = overlapsOf(moment, moments);
          return (
            <MarkRow
              key={moment.id}
              label={moment.artistName}
              color={colorOfName(moment.artistName)}
              time={formatSpan(moment)}
              note={others.length > 0 && t('timeline.overlaps', { other: others.join(', ') })}
              warning={own && t('timeline.overlaps', { other: formatSpan(own) })}
              onPress={() => {
                onSeek(moment.startSec);
                onEdit(moment);
              }}
              onDelete={() => call(momentsApi.remove, { params: { id: moment.id } })}
            />
          );
        })}
        {creditsStartSec !== null && (
          <MarkRow
            label={t('timeline.credits')}
            time={t('timeline.from', { time: formatClock(creditsStartSec) })}
            onPress={() => onSeek(creditsStartSec)}
            onDelete={() =>
              call(episodesApi.mark, { params, body: { creditsStartSec: null, was: { creditsStartSec } } })
            }
          />
        )}
      </Column>
    </Section>
  );
}
