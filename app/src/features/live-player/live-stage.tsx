import type { Answer } from '@movietv/domain/endpoint';
import type { liveApi } from '@movietv/domain/live/api';
import { playbackApi } from '@movietv/domain/playback/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { ChannelVideo } from '@/panels/channels/channel-video';
import { useChannelPlayer } from '@/panels/channels/use-channel-player';
import { ChatPanel } from '@/panels/chat/chat-panel';
import { ChatToggle } from '@/panels/chat/chat-toggle';
import { ChatSkeleton } from '@/panels/chat/room-messages';
import { useLeadToPayment } from '@/panels/playback/use-lead-to-payment';
import { useOnline } from '@/platform/network';
import { usePageTitle } from '@/platform/use-page-title';
import { Caption } from '@/player/caption';
import { TopBar } from '@/player/controls/top-bar';
import { Stage } from '@/player/stage';
import { useFullScreen } from '@/player/use-full-screen';
import { goBack } from '@/ui/go-back';
import { Loaded, type Loadable } from '@/ui/loading/loaded';
import { useBackButton } from '@/ui/use-back-button';
import { useLarge, useUpright } from '@/ui/window-shape';
import { captionOf } from './channel-caption';

/** The least height at which a failure fits between the controls. */
const LEAST_BOX = 208;

interface Props {
  id: string;
  channel: Loadable<Answer<typeof liveApi.channel>>;
}

export function LiveStage({ id, channel }: Props): ReactNode {
  const { player, offAir } = useChannelPlayer(id, playbackApi.playChannel);
  useLeadToPayment(player);
  usePageTitle(channel.data?.name);
  const fullScreen = useFullScreen();
  useBackButton(fullScreen.on ? fullScreen.toggle : null);

  const upright = useUpright();
  // A phone on its side has no room for words under the video.
  const roomy = useLarge() && !fullScreen.on;
  const [chatWanted, setChatWanted] = useState(true);
  const chatShown = upright || chatWanted;
  const [viewers, setViewers] = useState<number>();
  const caption = channel.data && captionOf(channel.data, chatShown ? viewers : undefined);
  const awaited = useOnline() && !channel.error;
  const underVideo = (!!caption || awaited) && <Caption {...caption} />;
  const sideEdges: Edge[] = chatShown ? ['left'] : ['left', 'right'];

  const topBar = (
    <TopBar player={player} {...(!upright && !roomy && caption)} onBack={() => goBack('/live')}>
      {!upright && <ChatToggle shown={chatShown} onToggle={setChatWanted} />}
    </TopBar>
  );
  const chat = (
    <>
      {upright && underVideo}
      <Loaded query={channel} skeleton={<ChatSkeleton />}>
        {({ chatRoom }) => <ChatPanel room={chatRoom} onViewers={setViewers} />}
      </Loaded>
    </>
  );

  return (
    <Stage aside={chatShown && chat} leastHeight={LEAST_BOX}>
      <ChannelVideo
        player={player}
        offAir={offAir}
        topBar={topBar}
        fullScreen={fullScreen}
        edges={upright ? [] : ['top', 'bottom', ...sideEdges]}
        style={styles.video}
      />
      {!upright && roomy && underVideo}
    </Stage>
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
