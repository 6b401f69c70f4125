import type { billingErrors } from '@movietv/domain/billing/errors';
import type { Phrases } from './phrases';

export const billing = {} as const satisfies Phrases;

export const billingRefusals: Phrases<keyof typeof billingErrors> = {
  pass_required: { en: 'You need the pass to watch this.', ko: '이용권이 있어야 볼 수 있어요.' },
  purchase_required: { en: 'Buy this film to watch it.', ko: '구매해야 볼 수 있는 영화예요.' },
  already_held: {
    en: 'You already have this, so you were not charged again.',
    ko: '이미 가지고 있어서 다시 결제하지 않았어요.',
  },
  price_changed: {
    en: 'The price has changed. Check the new price before you pay.',
    ko: '가격이 바뀌었어요. 새 가격을 확인하고 결제해 주세요.',
  },
  not_for_sale: {
    en: 'This title is not sold by itself. It comes with the pass.',
    ko: '따로 판매하지 않는 작품이에요. 이용권으로 볼 수 있어요.',
  },
  pass_ended: {
    en: 'Your pass has ended. Subscribe again to keep watching.',
    ko: '이용권이 끝났어요. 계속 보려면 다시 구독해 주세요.',
  },
  payments_unavailable: {
    en: 'The payment service is not answering. Try again in a moment.',
    ko: '결제 서비스가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
  },
  membership_invalid: {
    en: 'A membership number has 4 to 32 letters and digits.',
    ko: '멤버십 번호는 영문과 숫자 4~32자예요.',
  },
  membership_unknown: {
    en: 'The partner does not know this number. Check it against your card.',
    ko: '제휴사에 등록되지 않은 번호예요. 카드의 번호를 확인해 주세요.',
  },
  membership_taken: {
    en: 'Another account uses this number. Remove it there first.',
    ko: '다른 계정에 등록된 번호예요. 그 계정에서 먼저 삭제해 주세요.',
  },
  memberships_unavailable: {
    en: 'The partner is not answering. Try again in a moment.',
    ko: '제휴사가 응답하지 않아요. 잠시 후 다시 시도해 주세요.',
  },
};
