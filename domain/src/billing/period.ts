import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

export interface Period {
  start: Date;
  end: Date;
  billingDay: number;
}

/**
 * A calendar month in Seoul. It ends on the billing day, or on the last day of a month too short to have one.
 * A pass that begins anew has no billing day yet, and takes that of `start`.
 */
export function monthFrom(start: Date, keptDay: number | null = null): Period {
  const inSeoul = new TZDate(start, 'Asia/Seoul');
  const billingDay = keptDay ?? inSeoul.getDate();
  const nextMonth = addMonths(inSeoul, 1);
  const end = setDate(nextMonth, Math.min(billingDay, getDaysInMonth(nextMonth)));
  return { start, end: new Date(+end), billingDay };
}
