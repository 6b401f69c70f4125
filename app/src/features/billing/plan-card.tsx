import type { Plan } from '@movietv/domain/billing/api';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWon } from '@/strings/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { GlowCard } from './glow-card';

const BENEFITS = [
  { phrase: 'benefitCatalogue', icon: Clapperboard },
  { phrase: 'benefitLive', icon: Tv },
  { phrase: 'benefitNoAds', icon: MegaphoneOff },
] as const;

export function PlanCard({ name, price }: Plan): ReactNode {
  const { t } = useTranslation();
  return (
    <GlowCard icon={Ticket} title={name}>
      <Row wrap gap="sm" style={styles.price}>
        <Text variant="display">{formatWon(price)}</Text>
        <Text>{t('billing.aMonth')}</Text>
      </Row>
      {BENEFITS.map(({ phrase, icon }) => (
        <Row key={phrase} gap="md">
          <Icon icon={icon} size={18} color="accent" />
          <Text style={styles.benefit}>{t(`billing.${phrase}`)}</Text>
        </Row>
      ))}
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline', marginBottom: space.sm },
  benefit: { flex: 1 },
});
