import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { OptionList } from '@/ui/sheets/option-list';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { Tracks } from '../core/engine';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { SheetAction } from './control-action';

export function TracksAction({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetAction icon={Captions} label={t('player.tracks')}>
      {() => (
        <Row wrap gap="xl" style={styles.columns}>
          <TrackList player={player} kind="audio" />
          <TrackList player={player} kind="subtitles" />
        </Row>
      )}
    </SheetAction>
  );
}

function TrackList({ player, kind }: PlayerProps & { kind: keyof Tracks }): ReactNode {
  const { t } = useTranslation();
  const tracks = usePlayerState(player, (state) => state.tracks[kind]);
  const selected = usePlayerState(player, (state) => state.selected[kind]);
  // With large text, the two lists stand one above the other.
  const flexBasis = 120 * useFontScale();
  const label = t(`player.${kind}`);
  const named = tracks.map(({ name }, value) => ({ value, label: name }));
  const options = {
    audio: named.length > 1 ? named : [{ value: 0, label: t('player.originalAudio') }],
    subtitles: [{ value: -1, label: t('player.off') }, ...named],
  };
  return (
    <Column style={{ flexGrow: 1, flexBasis }}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <OptionList
        label={label}
        options={options[kind]}
        value={selected}
        onChoose={(index) => player.chooseTrack(kind, tracks[index] ?? null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
