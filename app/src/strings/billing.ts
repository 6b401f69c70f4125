import type { billingErrors } from '@movietv/domain/billing/errors';
import type { Phrases } from './phrases';

export const billing = {} as const satisfies Phrases;

export const billingRefusals: Phrases<keyof typeof billingErrors> = {
  pass_required: { en: 'You need the pass to watch this.', ko: '이용권이 있어야 볼 수 있어요.' },
  purchase_required: { en: 'Buy this film to watch it.', ko: '구매해야 볼 수 있는 영화예요.' },
};
