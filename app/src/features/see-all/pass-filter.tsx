import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export function PassFilter({ on, onToggle }: { on: boolean; onToggle: (on: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const color = on ? 'accent' : 'muted';
  return (
    <Touchable role="switch" aria-checked={on} style={styles.filter} onPress={() => onToggle(!on)}>
      <Icon icon={on ? CircleCheck : Circle} size={18} color={color} />
      <Text variant="label" color={color}>
        {t('browse.onlyInPass')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ filter: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
