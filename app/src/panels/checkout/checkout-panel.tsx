import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { centredColumn, colors, space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { OrderOutcome } from './order-outcome';
import { useCheckout } from './use-checkout';

interface Props {
  /** Left out for the pass. */
  titleId?: string;
  price: number;
  label: string;
}

/** The foot of a screen that sells something: the button that pays, and what came of it. */
export function CheckoutPanel({ titleId, price, label }: Props): ReactNode {
  const { pay, paying, error, orderId } = useCheckout(price, titleId);
  const marginBottom = useSafeAreaInsets().bottom;
  const wide = useWide();
  const payButton = <Button look="primary" label={label} busy={paying} onPress={pay} />;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.foot, !wide && styles.ruled, { marginBottom }]}
      contentContainerStyle={styles.panel}
    >
      <Failure error={error} />
      {orderId ? <OrderOutcome orderId={orderId} payButton={payButton} onReopen={pay} /> : payButton}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  foot: { flexGrow: 0, flexShrink: 0, maxHeight: '75%' },
  ruled: { borderTopWidth: 1, borderColor: colors.raised },
  panel: { ...centredColumn, gap: space.sm, padding: space.lg, paddingTop: space.md },
});
