import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClock, joinFacts } from '@/strings/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import type { ReadSubtitles } from './read-subtitles';

/** The first cues, in which the editor can see whether the text was read in the right encoding. */
export function SubtitlePreview({ file, tracks }: ReadSubtitles): ReactNode {
  const { t } = useTranslation();
  return tracks.map(({ name, cueCount, firstCues }, track) => (
    <Column key={track} gap="xs" style={styles.card}>
      <Text variant="label">{joinFacts(file.name, name, t('catalog.cueCount', { count: cueCount }))}</Text>
      {firstCues.map(({ startSec, text }, cue) => (
        <Row key={cue} gap="sm">
          <Text variant="caption" color="muted">
            {formatClock(startSec)}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.cue}>
            {text.replaceAll('\n', ' ')}
          </Text>
        </Row>
      ))}
    </Column>
  ));
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.raised },
  cue: { flex: 1 },
});
