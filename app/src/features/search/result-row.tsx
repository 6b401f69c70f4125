import type { SearchResult } from '@movietv/domain/search/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';
import { titleOf } from '@/panels/channels/programme-text';
import { openTitle } from '@/panels/titles/title-links';
import { formatWon, joinFacts } from '@/strings/format';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

export function ResultRow({ result, onOpen }: { result: SearchResult; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, title, channel, artist, match } = result;
  const name = (title ?? channel)?.name ?? '';
  const terms = title?.owned ? t('browse.owned') : title?.price ? formatWon(title.price) : t('browse.inPass');

  function open(): void {
    onOpen();
    if (title) openTitle(title);
    else router.navigate(`/channel/${id}`);
  }

  return (
    <MediaRow
      imageUrl={title?.stillUrl ?? title?.posterUrl ?? channel?.imageUrl ?? null}
      title={artist ? name : <Marked text={name} match={match} />}
      detail={
        title
          ? joinFacts(t(`kind.${title.kind}`), title.year, terms)
          : joinFacts(t('tabs.live'), channel?.now && titleOf(channel.now))
      }
      onPress={open}
    >
      {!!artist && (
        <Text variant="caption" color="muted">
          {t('search.featuring')} <Marked text={artist} match={match} />
        </Text>
      )}
    </MediaRow>
  );
}

function Marked({ text, match: [from, to] }: { text: string; match: SearchResult['match'] }): ReactNode {
  return (
    <>
      {text.slice(0, from)}
      <Span style={{ color: colors.accent }}>{text.slice(from, to)}</Span>
      {text.slice(to)}
    </>
  );
}
