import { billingApi, type Order } from '@movietv/domain/billing/api';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePages } from '@/data/queries';
import { formatDate, formatWon, joinFacts } from '@/strings/format';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Column, Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, centredColumn, space, type Color } from '@/ui/tokens';

const STATUS_COLORS: Record<Order['status'], Color> = {
  pending: 'accent',
  declined: 'danger',
  paid: 'good',
  refunding: 'accent',
  refunded: 'muted',
};

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePages(billingApi.orders, { query: {} });
  return (
    <Screen>
      <Header column title={t('billing.payments')} />
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaymentRow {...item} />}
        empty={
          <EmptyState icon={ReceiptText} title={t('billing.noPayments')} hint={t('billing.noPaymentsHint')} />
        }
        skeleton={
          <ScrollBody>
            <RowsSkeleton />
          </ScrollBody>
        }
      />
    </Screen>
  );
}

function PaymentRow({ name, kind, amount, status, createdAt }: Order): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.place}>
      <Column accessible gap="xs" style={styles.card}>
        <Row wrap style={styles.line}>
          <Words least={85}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </Words>
          <Text variant="strong" color={status === 'paid' ? 'text' : 'muted'}>
            {formatWon(amount)}
          </Text>
        </Row>
        <Row wrap style={styles.line}>
          <Words least={85}>
            <Text variant="caption" color="muted">
              {joinFacts(formatDate(createdAt), t(`billing.kind_${kind}`))}
            </Text>
          </Words>
          <Text variant="caption" color={STATUS_COLORS[status]}>
            {t(`billing.order_${status}`)}
          </Text>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  place: { ...centredColumn, paddingHorizontal: space.lg, paddingTop: space.sm },
  card: { ...card, padding: space.lg },
  line: { alignItems: 'flex-start', columnGap: space.lg },
});
