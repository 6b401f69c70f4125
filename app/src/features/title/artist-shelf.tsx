import type { TitleDetail } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Shelf } from '@/panels/titles/shelf';
import { playTitle } from '@/panels/titles/title-links';
import { Avatar } from '@/ui/avatar';
import { useFontScale } from '@/ui/font-scale';
import { FULL_SCALE } from '@/ui/text-limit';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const CARD_WIDTH = 72;

export function ArtistShelf({ title }: { title: TitleDetail }): ReactNode {
  const { t } = useTranslation();
  const width = CARD_WIDTH * Math.max(1, 0.8 * Math.min(FULL_SCALE, useFontScale()));
  return (
    <Shelf
      name={t('browse.artistPlay')}
      hint={t('browse.artistPlayHint')}
      items={title.artists}
      cardWidth={width}
    >
      {({ name, scenes }) => (
        <Touchable
          style={[styles.card, { width }]}
          onPress={() => playTitle(title, `/artist/${title.id}?name=${encodeURIComponent(name)}`)}
        >
          <Avatar name={name} size={64} />
          <Text variant="label" centered numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="muted" centered>
            {t('browse.scenes', { count: scenes })}
          </Text>
        </Touchable>
      )}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: space.md },
  name: { marginTop: 6 },
});
