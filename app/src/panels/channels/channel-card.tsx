import type { ChannelCard as Channel } from '@movietv/domain/live/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinFacts } from '@/strings/format';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ProgrammeProgress } from './programme-progress';
import { describeChannel } from './programme-text';

interface Props {
  channel: Channel;
  width: number;
  /** Larger, and with what is on next. */
  detailed?: boolean;
}

/** Opens the Live player. */
export function ChannelCard({ channel, width, detailed }: Props): ReactNode {
  const { t } = useTranslation();
  const { heading, source, next } = describeChannel(channel);
  return (
    <Touchable role="link" style={{ width }} onPress={() => router.navigate(`/channel/${channel.id}`)}>
      <Artwork url={channel.imageUrl} width={width} ratio={WIDESCREEN} style={styles.picture}>
        <Badge
          tone={channel.offAir ? 'raised' : 'live'}
          label={t(channel.offAir ? 'live.offAir' : 'live.badge')}
          style={styles.badge}
        />
        {channel.now && <ProgrammeProgress programme={channel.now} />}
      </Artwork>
      <Text variant={detailed ? 'strong' : 'label'} numberOfLines={detailed ? 2 : 1}>
        {heading}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={detailed ? 2 : 1}>
        {joinFacts(source, detailed && next)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: space.xs },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
});
