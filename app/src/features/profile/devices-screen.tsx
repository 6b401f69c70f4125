import { accountApi, type Device } from '@movietv/domain/account/api';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { useEndpoint } from '@/data/queries';
import { formatDate } from '@/strings/format';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Loaded } from '@/ui/loading/loaded';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { Failure } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';
import { useSignOut } from './use-sign-out';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpoint(accountApi.devices, {});
  return (
    <Screen>
      <Header column title={t('account.devices')} />
      <ScrollBody contentContainerStyle={{ gap: space.sm }}>
        <Loaded query={query} skeleton={<RowsSkeleton />}>
          {(devices) =>
            [...devices]
              .sort((a, b) => Number(b.current) - Number(a.current))
              .map((device) => <DeviceRow key={device.id} device={device} />)
          }
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}

function DeviceRow({ device: { id, name, current, lastSeenAt } }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const end = useAction(accountApi.signOutDevice);
  const signOut = useSignOut();
  const shownName = name ?? t('account.unknownDevice');
  return (
    <>
      <Row wrap gap="md" style={[card, { padding: space.md }]}>
        <Icon icon={Smartphone} color={current ? 'accent' : 'muted'} />
        <Words>
          <Text variant="strong">{shownName}</Text>
          <Text variant="caption" color="muted">
            {current ? t('account.thisDevice') : t('account.lastUsed', { date: formatDate(lastSeenAt) })}
          </Text>
        </Words>
        <Button
          label={t('account.signOut')}
          aria-label={t('account.signOutOf', { name: shownName })}
          busy={end.isPending}
          onPress={() => (current ? signOut.start() : end.mutate({ params: { id } }))}
        />
      </Row>
      <Failure error={end.error} />
      {signOut.question}
    </>
  );
}
