import { marksProblem } from '@movietv/domain/clips/rules';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlAction } from '@/player/controls/control-action';
import { endOf, type Range } from '@/player/core/programme';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { formatClock } from '@/strings/format';
import { Failure } from '@/ui/notice';
import { Text } from '@/ui/text';
import { ClipOverlay } from './clip-overlay';
import { ClipToolbar } from './clip-toolbar';
import { Filmstrip } from './filmstrip';
import { dragMark, firstMarks, playheadSec, setMark, type Mark } from './marking';
import { useClipForm } from './use-clip-form';

interface Props extends PlayerProps {
  episodeId: string;
}

/** Begins the detour during which the watch screen shows `ClipMode`. */
export function ClipAction({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  return <ControlAction icon={Scissors} label={t('clips.clip')} onPress={player.beginDetour} />;
}

export function ClipMode(props: Props): ReactNode {
  const range = usePlayerState(props.player, (state) => state.range);
  return range && <ClipEditor {...props} range={range} />;
}

function ClipEditor({ player, episodeId, range }: Props & { range: Range }): ReactNode {
  const { t } = useTranslation();
  const durationSec = endOf(range);
  const playhead = (): number => playheadSec(player.getState());
  const [marks, setMarks] = useState(() => firstMarks(playhead(), durationSec));
  const form = useClipForm({ id: episodeId, durationSec }, marks, player.endDetour);
  const { startSec, endSec } = marks;

  function show(second: number): void {
    player.pause();
    if (second !== playhead()) player.seek(second);
  }

  function move(mark: Mark, second: number): void {
    const moved = dragMark(marks, mark, second, durationSec);
    setMarks(moved);
    show(moved[mark]);
  }

  return (
    <ClipOverlay player={player} durationSec={durationSec} unsaved={form.hasName}>
      <Failure error={form.error} />
      <Text variant="strong" centered>
        {`${formatClock(startSec)} – ${formatClock(endSec)}`}
        <Text color={marksProblem(marks, durationSec) ? 'danger' : 'text'}>
          {` · ${t('common.seconds', { count: endSec - startSec })}`}
        </Text>
      </Text>
      <Filmstrip
        player={player}
        source={range.source}
        marks={marks}
        durationSec={durationSec}
        onMove={move}
        onSeek={show}
      />
      <ClipToolbar
        form={form}
        onSet={(mark) => setMarks(setMark(marks, mark, playhead(), durationSec))}
        onPreview={() => player.preview(startSec, endSec)}
      />
    </ClipOverlay>
  );
}
