import type { ChannelCard } from '@movietv/domain/live/api';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChannel } from '@/panels/channels/programme-text';
import { joinFacts } from '@/strings/format';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';

interface Caption {
  title: string;
  subtitle: string;
}

export function captionOf(channel: ChannelCard, viewers: number | undefined): Caption {
  const { heading, source, next } = describeChannel(channel);
  const audience = viewers && t('live.watching', { viewers: viewers.toLocaleString('en') });
  return { title: heading, subtitle: joinFacts(source, audience, next) };
}

export function ChannelCaption({ caption }: { caption: Caption | undefined }): ReactNode {
  if (!caption) {
    return (
      <Skeleton style={styles.caption}>
        <Bone width="50%" height={18} />
        <Bone width="75%" />
      </Skeleton>
    );
  }
  return (
    <View style={styles.caption}>
      <Text variant="heading" numberOfLines={1}>
        {caption.title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption.subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
});
