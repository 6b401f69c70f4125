import type { FilmOffer } from '@movietv/domain/billing/api';
import { MEMBERSHIP_DISCOUNT_PERCENT } from '@movietv/domain/billing/price';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckoutPanel } from '@/panels/checkout/checkout-panel';
import { formatWon, joinFacts } from '@/strings/format';
import { Artwork, POSTER } from '@/ui/artwork';
import { LinkRow } from '@/ui/list-row';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { ScrollBody } from '@/ui/screen';
import { Column, Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, colors, space } from '@/ui/tokens';
import { useNarrow, useShort } from '@/ui/window-shape';

const POSTER_WIDTH = 104;
const DISCOUNT = { percent: String(MEMBERSHIP_DISCOUNT_PERCENT) };

type Props = { titleId: string } & Omit<FilmOffer, 'owned' | 'sale'> & NonNullable<FilmOffer['sale']>;

export function FilmSale({
  titleId,
  name,
  year,
  posterUrl,
  fullPrice,
  price,
  discountEligible,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [narrow, short] = [useNarrow(), useShort()];
  const saving = fullPrice - price;
  return (
    <>
      <ScrollBody>
        <Row gap="lg">
          {!narrow && !short && <Artwork url={posterUrl} width={POSTER_WIDTH} ratio={POSTER} />}
          <Column fill gap="xs">
            <Text variant="heading">{name}</Text>
            <Text color="muted">{joinFacts(year, t('kind.movie'))}</Text>
          </Column>
        </Row>
        <Column gap="md" style={styles.bill}>
          {saving > 0 && (
            <>
              <Line label={t('billing.price')}>
                <Text>{formatWon(fullPrice)}</Text>
              </Line>
              <Line label={t('billing.discount', DISCOUNT)}>
                <Text color="good">−{formatWon(saving)}</Text>
              </Line>
              <View style={styles.rule} />
            </>
          )}
          <Line label={t('billing.total')}>
            <Text variant="title">{formatWon(price)}</Text>
          </Line>
        </Column>
        {discountEligible && saving === 0 && (
          <LinkRow
            icon={BadgePercent}
            label={t('billing.offerMembership')}
            detail={t('billing.offerMembershipHint', DISCOUNT)}
            onPress={() => router.navigate('/membership')}
          />
        )}
        <Text variant="caption" color="muted">
          {t('billing.filmTerms')}
        </Text>
      </ScrollBody>
      <CheckoutPanel titleId={titleId} price={price} label={t('billing.pay', { price: formatWon(price) })} />
    </>
  );
}

function Line({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.line}>
      <Words least={85}>
        <Text color="muted">{label}</Text>
      </Words>
      {children}
    </Row>
  );
}

export function FilmSaleSkeleton(): ReactNode {
  return (
    <ScrollBody>
      <Skeleton>
        <Row gap="lg">
          <Bone width={POSTER_WIDTH} aspectRatio={POSTER} />
          <Bone width="50%" height={space.xl} />
        </Row>
        <Bone height={64} />
      </Skeleton>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  bill: { padding: space.lg, ...card },
  rule: { height: 1, backgroundColor: colors.line },
  line: { justifyContent: 'flex-end', columnGap: space.md },
});
