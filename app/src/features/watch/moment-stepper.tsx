import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

interface Props {
  index: number;
  total: number;
  onStep: (index: number) => void;
}

/** "2 of 6", between previous and next. */
export function MomentStepper({ index, total, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon={SkipBack}
        size={18}
        label={t('player.previousMoment')}
        disabled={index === 0}
        onPress={() => onStep(index - 1)}
      />
      <Text role="status" variant="label">
        {t('player.moment', { number: String(index + 1), total: String(total) })}
      </Text>
      <IconButton
        icon={SkipForward}
        size={18}
        label={t('player.nextMoment')}
        disabled={index === total - 1}
        onPress={() => onStep(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'flex-end',
    marginTop: space.sm,
    marginRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
});
