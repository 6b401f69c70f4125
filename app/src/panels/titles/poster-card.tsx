import type { TitleCard } from '@movietv/domain/library/title-card';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWon, joinFacts } from '@/strings/format';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { Poster } from './poster';
import { openTitle } from './title-links';
import { formatRating } from './title-text';

interface Props {
  title: TitleCard;
  width: number;
  /** Takes the place of this screen, so that Back does not return to it. */
  replace?: boolean;
}

/** The name stands under the poster, which may or may not have it drawn in. */
export const PosterCard = memo(function PosterCard({ title, width, replace }: Props): ReactNode {
  const { t } = useTranslation();
  const tag = title.owned ? t('browse.owned') : title.price !== null && formatWon(title.price);
  return (
    <Touchable style={{ width }} onPress={() => openTitle(title, replace ? router.replace : router.navigate)}>
      <Poster title={title} width={width} />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {title.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {joinFacts(title.year, formatRating(title.rating))}
      </Text>
      {!!tag && <Badge label={tag} tone={title.owned ? 'raised' : 'accent'} style={styles.tag} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  name: { marginTop: 6 },
  tag: { position: 'absolute', top: 6, left: 6 },
});
