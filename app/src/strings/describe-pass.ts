import type { Pass } from '@movietv/domain/billing/api';
import { t } from 'i18next';
import { formatDate, formatTime, formatWon } from './format';

/** One line: `Pass renews on 7 February`. */
export const describePass = ({ state, periodEnd }: Pass): string =>
  t(`billing.state_${state}`, { date: periodEnd ? formatDate(periodEnd) : '' });

/** What that line means for the viewer, and what they can do. Empty for a viewer with no pass. */
export function explainPass({ state, periodEnd, renewalPrice }: Pass): string {
  if (state === 'none' || !periodEnd) return '';
  const facts = { date: formatDate(periodEnd), time: formatTime(periodEnd), price: formatWon(renewalPrice) };
  return t(`billing.about_${state}`, facts);
}
