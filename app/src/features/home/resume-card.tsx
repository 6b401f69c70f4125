import type { ContinueCard } from '@movietv/domain/browse/api';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { watchEpisode } from '@/panels/titles/title-links';
import { describePlace, progressBarOf } from '@/panels/titles/title-text';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { colors, radius, space, TOUCH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  title: ContinueCard;
  width: number;
  onOptions: () => void;
}

/** One tap plays on from where the viewer stopped. */
export function ResumeCard({ title, width, onOptions }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, upNext } = title;
  return (
    <View style={{ width }}>
      <Touchable onPress={() => watchEpisode(title, upNext.id)} onLongPress={onOptions}>
        <Artwork
          url={title.stillUrl ?? title.posterUrl}
          width={width}
          ratio={WIDESCREEN}
          style={styles.picture}
        >
          <View style={styles.play}>
            <Icon icon={Play} size={18} filled />
          </View>
          <ProgressBar onArtwork {...progressBarOf(upNext)} />
        </Artwork>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {describePlace(title, upNext)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        size={18}
        color="muted"
        label={t('common.options', { name })}
        style={styles.options}
        onPress={onOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  play: {
    padding: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.scrim,
  },
  words: { minHeight: TOUCH, paddingTop: 6, paddingRight: TOUCH },
  options: { position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end' },
});
