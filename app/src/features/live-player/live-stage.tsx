import type { Answer } from '@movietv/domain/endpoint';
import type { liveApi } from '@movietv/domain/live/api';
import { playbackApi } from '@movietv/domain/playback/api';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { ChannelVideo } from '@/panels/channels/channel-video';
import { useChannelPlayer } from '@/panels/channels/use-channel-player';
import { ChatPanel } from '@/panels/chat/chat-panel';
import { useLeadToPayment } from '@/panels/playback/use-lead-to-payment';
import { usePageTitle } from '@/platform/use-page-title';
import { PictureInPictureButton } from '@/player/controls/buttons';
import { SleepBadge } from '@/player/controls/sleep-badge';
import { TopBar } from '@/player/controls/top-bar';
import { Stage, useUpright } from '@/player/stage';
import { useFullScreen } from '@/player/use-full-screen';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Loaded, type Loadable } from '@/ui/loading/loaded';
import { useBackButton } from '@/ui/use-back-button';
import { captionOf, ChannelCaption } from './channel-caption';

/** A phone on its side has no room for words under the video. */
const LEAST_HEIGHT_FOR_CAPTION = 600;

interface Props {
  id: string;
  channel: Loadable<Answer<typeof liveApi.channel>>;
}

export function LiveStage({ id, channel }: Props): ReactNode {
  const { t } = useTranslation();
  const { player, offAir } = useChannelPlayer(id, playbackApi.playChannel);
  useLeadToPayment(player);
  usePageTitle(channel.data?.name);
  const fullScreen = useFullScreen();
  useBackButton(fullScreen.on ? fullScreen.toggle : null);

  const upright = useUpright();
  const roomy = useWindowDimensions().height >= LEAST_HEIGHT_FOR_CAPTION && !fullScreen.on;
  const [chatWanted, setChatWanted] = useState(true);
  const chatShown = upright || chatWanted;
  const [viewers, setViewers] = useState<number>();
  const caption = channel.data && captionOf(channel.data, chatShown ? viewers : undefined);
  const sideEdges: Edge[] = chatShown ? ['left'] : ['left', 'right'];

  const topBar = (
    <TopBar {...(!upright && !roomy && caption)} onBack={() => goBack('/live')}>
      <SleepBadge player={player} />
      <PictureInPictureButton player={player} />
      {!upright && (
        <IconButton
          icon={chatShown ? MessageSquareOff : MessageSquare}
          label={t(chatShown ? 'player.hideChat' : 'player.showChat')}
          onPress={() => setChatWanted(!chatShown)}
        />
      )}
    </TopBar>
  );
  const chat = (
    <>
      {upright && (!!caption || !channel.error) && <ChannelCaption caption={caption} />}
      <Loaded query={channel} skeleton={null}>
        {({ chatRoom }) => <ChatPanel room={chatRoom} onViewers={setViewers} />}
      </Loaded>
    </>
  );

  return (
    <Stage aside={chatShown && chat}>
      <ChannelVideo
        player={player}
        offAir={offAir}
        topBar={topBar}
        fullScreen={fullScreen}
        edges={upright ? [] : ['top', 'bottom', ...sideEdges]}
        style={styles.video}
      />
      {!upright && roomy && <ChannelCaption caption={caption} />}
    </Stage>
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
