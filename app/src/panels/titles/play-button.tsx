import type { TitleSummary } from '@movietv/domain/browse/api';
import { isUnderWay, type EpisodeCard } from '@movietv/domain/library/progress';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWon } from '@/strings/format';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { watchEpisode } from './title-links';
import { hasEpisodes } from './title-text';

interface Props {
  title: TitleSummary;
  /** Takes the place of this screen, so that Back does not return to it. */
  replace?: boolean;
}

/** A title's main action: Play, Resume, or Buy with any discount beside the full price. */
export function PlayButton({ title, replace }: Props): ReactNode {
  const { t } = useTranslation();
  const { upNext, price, fullPrice } = title;
  if (!upNext) return null;
  const play = (): void => watchEpisode(title, upNext.id, replace ? router.replace : router.navigate);
  if (title.owned || price === null) {
    return <Button look="primary" icon={Play} filled label={playLabel(t, title, upNext)} onPress={play} />;
  }
  return (
    <Button look="primary" label={t('browse.buyFor', { price: formatWon(price) })} onPress={play}>
      {fullPrice !== null && fullPrice > price && (
        <Text variant="caption" color="onAccent" style={styles.struck}>
          {formatWon(fullPrice)}
        </Text>
      )}
    </Button>
  );
}

function playLabel(t: TFunction, title: TitleSummary, episode: EpisodeCard): string {
  const verb = isUnderWay(episode) ? 'resume' : 'play';
  const numbered = hasEpisodes(title) && (verb === 'resume' || episode.number > 1);
  return numbered ? t(`browse.${verb}Episode`, { number: episode.number }) : t(`browse.${verb}`);
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through', opacity: 0.75 } });
