import { formatPhone } from '@movietv/domain/auth/rules';
import { MEMBERSHIP_DISCOUNT_PERCENT } from '@movietv/domain/billing/price';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import LogOut from 'lucide-react-native/icons/log-out';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFreshAccount, useMe } from '@/data/auth';
import { usePassSummary } from '@/data/billing';
import { HelpLine } from '@/panels/help-line/help-line';
import { LinkRow, ListRow } from '@/ui/list-row';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';
import { DeletionRow } from './deletion-row';
import { LanguageRow } from './language-row';
import { NicknameButton } from './nickname-button';
import { PhotoPicker } from './photo-picker';
import { useSignOut } from './use-sign-out';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone, role, membershipNo } = useMe();
  const passSummary = usePassSummary();
  const signOut = useSignOut();
  useFreshAccount();
  return (
    <Screen>
      <Header column title={t('account.profile')} />
      <ScrollBody>
        <View>
          <PhotoPicker />
          <NicknameButton />
          <Text variant="caption" color="muted" centered>
            {formatPhone(phone)}
          </Text>
        </View>
        {role === 'editor' && (
          <View style={styles.card}>
            <LinkRow
              icon={Clapperboard}
              color="accent"
              label={t('account.editorArea')}
              onPress={() => router.navigate('/editor')}
            />
          </View>
        )}
        <Group title={t('account.payment')}>
          <LinkRow
            icon={Ticket}
            label={t('account.pass')}
            detail={passSummary}
            onPress={() => router.navigate('/pass')}
          />
          <LinkRow
            icon={BadgePercent}
            label={t('account.membership')}
            detail={membershipNo ?? t('account.membershipHint', { percent: MEMBERSHIP_DISCOUNT_PERCENT })}
            onPress={() => router.navigate('/membership')}
          />
          <LinkRow
            icon={Receipt}
            label={t('account.payments')}
            onPress={() => router.navigate('/payments')}
          />
        </Group>
        <Group title={t('account.app')}>
          <LanguageRow />
          <HelpLine look="row" />
        </Group>
        <Group title={t('account.account')}>
          <LinkRow
            icon={Smartphone}
            label={t('account.devices')}
            onPress={() => router.navigate('/devices')}
          />
          <DeletionRow />
          <ListRow icon={LogOut} label={t('account.signOut')} onPress={signOut.start} />
        </Group>
      </ScrollBody>
      {signOut.question}
    </Screen>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="muted" role="heading">
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, ...card },
});
