import { playbackApi } from '@movietv/domain/playback/api';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChannelVideo } from '@/panels/channels/channel-video';
import { useChannelPlayer } from '@/panels/channels/use-channel-player';
import { WIDESCREEN } from '@/ui/artwork';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Column, Row, Words } from '@/ui/stack';
import { Status } from '@/ui/status';
import { Text } from '@/ui/text';
import { COLUMN, radius } from '@/ui/tokens';
import { useFeedHealth } from './use-feed-health';

export function FeedSection({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const { status, detail } = useFeedHealth(channelId);
  const [previewing, setPreviewing] = useState(false);
  return (
    <Section title={t('channels.feed')}>
      <Row wrap gap="md">
        <Words role="status">
          <Status {...status} />
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </Words>
        <Button
          icon={previewing ? X : Play}
          label={t(previewing ? 'channels.closePreview' : 'editor.preview')}
          onPress={() => setPreviewing(!previewing)}
        />
      </Row>
      {previewing && <Preview id={channelId} />}
    </Section>
  );
}

function Preview({ id }: { id: string }): ReactNode {
  const playing = useChannelPlayer(id, playbackApi.previewChannel);
  // Yoga would work out the picture's height before limiting its width.
  return (
    <Column style={{ maxWidth: COLUMN }}>
      <ChannelVideo {...playing} style={styles.preview} />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: WIDESCREEN, borderRadius: radius.md },
});
