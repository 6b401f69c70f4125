import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlAction } from '@/player/controls/control-action';
import { endOf, type Range } from '@/player/core/programme';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { ClipOverlay } from './clip-overlay';
import { ClipSummary } from './clip-summary';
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
  const durationSec = endOf(range);
  const playhead = (): number => playheadSec(player.getState());
  const [marks, setMarks] = useState(() => firstMarks(playhead(), durationSec));
  const form = useClipForm({ id: episodeId, durationSec }, marks, player.endDetour);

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
      <ClipSummary marks={marks} durationSec={durationSec} error={form.error} />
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
        onPreview={() => player.preview(marks.startSec, marks.endSec)}
      />
    </ClipOverlay>
  );
}
