import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { useAnnouncement } from '@/ui/screen-reader';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';

/** Covers the last frame of a channel whose feed has stopped. */
export function OffAir(): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('live.offAir'));
  return (
    <Column role="alert" gap="xs" style={[StyleSheet.absoluteFill, styles.slate]}>
      <Icon icon={RadioTower} size={28} color="accent" />
      <Text variant="strong">{t('live.offAir')}</Text>
      <Text variant="caption" centered>
        {t('live.offAirHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  slate: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.raised,
  },
});
