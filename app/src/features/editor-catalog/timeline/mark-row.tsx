import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeleteButton } from '@/panels/editor/delete-button';
import { joinFacts } from '@/strings/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  label: string;
  /** That of its lane in the timeline. */
  color?: string;
  time: string;
  note?: string | false;
  warning?: string;
  onPress: () => void;
  onDelete: () => Promise<void>;
}

export function MarkRow({
  label,
  color = colors.muted,
  time,
  note,
  warning,
  onPress,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <Touchable style={styles.words} onPress={onPress}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(time, note)}
        </Text>
        {!!warning && (
          <Text variant="caption" color="accent">
            {warning}
          </Text>
        )}
      </Touchable>
      <DeleteButton
        iconOnly
        label={t('catalog.deleteNamed', { name: joinFacts(label, time) })}
        onDelete={onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingRight: space.xs, ...card },
  stripe: { width: space.xs, alignSelf: 'stretch', borderRadius: radius.round },
  words: { flex: 1, justifyContent: 'center' },
});
