import type { TitleCard } from '@movietv/domain/library/title-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration, joinFacts } from '@/strings/format';
import { Badge } from '@/ui/badge';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/window-shape';
import { formatRating } from './title-text';

const LONG_NAME = 28;

interface Props {
  title: TitleCard;
  durationSec?: number;
  /** The most that the name may take. */
  lines?: number;
}

/** A title's name in large type, with its facts under it. */
export function TitleHeading({ title, durationSec, lines }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, episodeCount } = title;
  const [usual, smaller] = useWide() ? (['banner', 'display'] as const) : (['display', 'title'] as const);
  const length =
    episodeCount > 1
      ? t('browse.episodeCount', { count: episodeCount })
      : durationSec && formatDuration(durationSec);
  return (
    <Column gap="xs" style={styles.heading}>
      {title.owned && <Badge tone="raised" label={t('browse.owned')} />}
      {!title.owned && title.price !== null && <Badge label={t('browse.newRelease')} />}
      <Text
        variant={name.length > LONG_NAME ? smaller : usual}
        numberOfLines={lines}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" style={styles.facts}>
        {joinFacts(title.year, t(`kind.${title.kind}`), length, formatRating(title.rating))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  facts: { opacity: 0.85 },
});
