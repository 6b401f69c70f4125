import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/strings/format';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { ArtistField } from './artist-field';
import { KeyCap } from './key-cap';
import type { Marking } from './use-marking';
import { useShortcuts } from './use-shortcuts';

export function MarkingPanel({ titleId, marking }: { titleId: string; marking: Marking }): ReactNode {
  const { t } = useTranslation();
  const { was, startSec, endSec } = marking.draft;
  useShortcuts({ Escape: marking.clear });
  return (
    <Column gap="sm">
      <Row gap="sm">
        <KeyedButton
          letter="I"
          label={
            startSec === undefined
              ? t('timeline.markStart')
              : t('timeline.start', { time: formatClock(startSec) })
          }
          onPress={marking.markStart}
        />
        <KeyedButton
          letter="O"
          label={
            endSec === undefined ? t('timeline.markEnd') : t('timeline.end', { time: formatClock(endSec) })
          }
          onPress={marking.markEnd}
        />
      </Row>
      <ArtistField titleId={titleId} marking={marking} />
      <Failure error={marking.error} />
      <Row gap="sm">
        <Button
          look="primary"
          label={t(was ? 'timeline.saveMoment' : 'timeline.addMoment')}
          busy={marking.saving}
          style={styles.grow}
          onPress={() => marking.saveMoment(marking.name.typed)}
        />
        {startSec !== undefined && (
          <Button look="quiet" label={t('common.cancel')} onPress={marking.clear}>
            <KeyCap label="Esc" />
          </Button>
        )}
      </Row>
      <Row wrap gap="sm">
        <KeyedButton letter="B" label={t('timeline.saveIntro')} onPress={marking.saveIntro} />
        <KeyedButton letter="C" label={t('timeline.saveCredits')} onPress={marking.saveCredits} />
      </Row>
    </Column>
  );
}

function KeyedButton({
  letter,
  ...button
}: {
  letter: string;
  label: string;
  onPress: () => void;
}): ReactNode {
  useShortcuts({ [`Key${letter}`]: button.onPress });
  return (
    <Button style={styles.grow} {...button}>
      <KeyCap label={letter} />
    </Button>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });
