export const MEMBERSHIP_DISCOUNT_PERCENT = 40;

/** What a viewer pays for a film, in won: less any membership discount, rounded down to 10. */
export function filmPrice(
  film: { price: number; discountEligible: boolean },
  hasMembership: boolean,
): number {
  const percentPaid = film.discountEligible && hasMembership ? 100 - MEMBERSHIP_DISCOUNT_PERCENT : 100;
  const hundredths = film.price * percentPaid;
  return (hundredths - (hundredths % 1000)) / 100;
}

/** `filmPrice` for a new release. Any other title is not sold by itself. */
export function salePrice(
  {
    isNewRelease,
    price,
    discountEligible,
  }: { isNewRelease: boolean; price: number | null; discountEligible: boolean },
  hasMembership: boolean,
): number | null {
  return isNewRelease && price !== null ? filmPrice({ price, discountEligible }, hasMembership) : null;
}

/** A subscriber gains from a cut in the plan's price, and never pays more than they agreed to. */
export const renewalPrice = (planPrice: number, agreedPrice: number | null = null): number =>
  Math.min(planPrice, agreedPrice ?? planPrice);
