import { marksProblem, type Marks } from '@movietv/domain/clips/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/strings/describe-error';
import { formatClock } from '@/strings/format';
import { useAnnouncement } from '@/ui/screen-reader';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';

interface Props {
  marks: Marks;
  durationSec: number;
  error: unknown;
}

/** The clip's marks and length, and why it was not saved. */
export function ClipSummary({ marks, durationSec, error }: Props): ReactNode {
  const { t } = useTranslation();
  const { startSec, endSec } = marks;
  useAnnouncement(!!error && describeError(error));
  return (
    <View style={styles.summary}>
      <Text variant="strong" centered style={styles.marks}>
        {`${formatClock(startSec)} – ${formatClock(endSec)}`}
        <Text color={marksProblem(marks, durationSec) ? 'danger' : 'text'}>
          {` · ${t('common.seconds', { count: endSec - startSec })}`}
        </Text>
      </Text>
      {!!error && (
        <Text role="alert" variant="caption" color="danger" centered>
          {describeError(error)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...card, alignSelf: 'center', paddingHorizontal: space.md, paddingVertical: space.xs },
  marks: { fontVariant: ['tabular-nums'] },
});
