import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/data/auth';
import { usePassSummary } from '@/data/billing';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useShort } from '@/ui/window-shape';

export function MyHeader(): ReactNode {
  const { t } = useTranslation();
  const { nickname, photoUrl } = useMe();
  const pass = usePassSummary();
  const short = useShort();
  return (
    <Row gap="md" style={[styles.header, !short && styles.roomy]}>
      <Avatar name={nickname} photoUrl={photoUrl} size={short ? 36 : 56} />
      <Column fill>
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {nickname}
        </Text>
        {!short && (
          <Text variant="caption" color="muted">
            {pass}
          </Text>
        )}
      </Column>
      <IconButton icon={Settings} label={t('my.profile')} onPress={() => router.navigate('/profile')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs, paddingLeft: space.lg, paddingRight: space.xs },
  roomy: { paddingTop: space.xl, paddingBottom: space.md },
});
