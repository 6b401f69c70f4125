import type { DeletionRequest } from '@movietv/domain/account/deletion-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, joinFacts } from '@/strings/format';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space, TOUCH } from '@/ui/tokens';

export function RequestRow({
  request,
  onComplete,
}: {
  request: DeletionRequest;
  onComplete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { nickname, phoneEnding, requestedAt, daysLeft } = request;
  const waiting = request.status === 'requested';
  return (
    <Row wrap gap="md" style={styles.row}>
      <Avatar name={nickname} size={TOUCH} />
      <Words>
        <Text variant="strong">{nickname ?? t(waiting ? 'account.unnamed' : 'account.deletedAccount')}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(
            phoneEnding && `•••• ${phoneEnding}`,
            t('account.requestedOn', { date: formatDate(requestedAt) }),
          )}
        </Text>
        {waiting && (
          <Text variant="label" color="accent">
            {t('account.daysLeft', { count: daysLeft })}
          </Text>
        )}
      </Words>
      {waiting && <Button label={t('account.complete')} onPress={onComplete} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
