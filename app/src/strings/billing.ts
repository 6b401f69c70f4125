import type { billingErrors } from '@movietv/domain/billing/errors';
import type { Phrases } from './phrases';

export const billing = {
  pass: { en: 'Pass', ko: '이용권' },
  state_none: { en: 'No pass', ko: '이용권 없음' },
  state_renewing: { en: 'Pass renews on {{date}}', ko: '이용권이 {{date}}에 갱신돼요' },
  state_cancelled: { en: 'Pass ends on {{date}}', ko: '이용권이 {{date}}에 만료돼요' },
  state_renewal_failed: {
    en: 'Renewal failed. Pass ends on {{date}}',
    ko: '결제에 실패해 이용권이 {{date}}에 만료돼요',
  },
  state_lapsed: {
    en: 'Renewal failed. Pass ended on {{date}}',
    ko: '결제에 실패해 이용권이 {{date}}에 만료됐어요',
  },
  aMonth: { en: 'a month', ko: '/ 월' },
  benefitCatalogue: {
    en: 'Unlimited movies, series, entertainment and sports',
    ko: '영화, 시리즈, 예능, 스포츠 무제한',
  },
  benefitLive: { en: 'Live TV with chat', ko: '채팅과 함께 보는 라이브 TV' },
  benefitNoAds: { en: 'No ads', ko: '광고 없이 감상' },
  newReleasesApart: { en: 'New releases are sold separately.', ko: '최신 개봉작은 따로 구매해야 해요.' },
  passTerms: {
    en: 'Renews every month at {{price}} until you cancel. Cancel at any time, and watch to the end of the month you paid for.',
    ko: '해지할 때까지 매달 {{price}}이 자동 결제돼요. 언제든 해지할 수 있고, 남은 기간은 그대로 볼 수 있어요.',
  },
  subscribe: { en: 'Subscribe for {{price}} a month', ko: '월 {{price}}에 구독하기' },
  subscribeAgain: { en: 'Subscribe again for {{price}} a month', ko: '월 {{price}}에 다시 구독하기' },
  about_renewing: {
    en: '{{price}} is charged up to a day before, so your pass has no gap.',
    ko: '끊김 없이 볼 수 있도록 하루 전에 {{price}}이 결제돼요.',
  },
  about_cancelled: {
    en: 'You cancelled it, and will not be charged again. You can watch until {{time}} that day.',
    ko: '해지 신청이 완료되어 더 이상 결제되지 않아요. 만료일 {{time}}까지 볼 수 있어요.',
  },
  about_renewal_failed: {
    en: 'We could not charge {{price}}. Check your card’s limit and balance: we keep trying until {{time}} on {{date}}. After that you can subscribe again with any card.',
    ko: '{{price}}을 결제하지 못했어요. 카드 한도와 잔액을 확인해 주세요. {{date}} {{time}}까지 다시 시도하고, 그 뒤에는 다른 카드로 구독할 수 있어요.',
  },
  about_lapsed: {
    en: 'We could not charge your card. Subscribe again to keep watching.',
    ko: '등록한 카드로 결제하지 못했어요. 계속 보려면 다시 구독해 주세요.',
  },
  renewalFailed: { en: 'Your pass could not be renewed', ko: '이용권을 갱신하지 못했어요' },
  seePass: { en: 'See my pass', ko: '내 이용권 보기' },
  cancelPass: { en: 'Cancel pass', ko: '이용권 해지' },
  cancelTitle: { en: 'Cancel your pass?', ko: '이용권을 해지할까요?' },
  cancelBody: {
    en: 'You can watch until {{date}}, and will not be charged again. You can undo this until then.',
    ko: '{{date}}까지 볼 수 있고, 더 이상 결제되지 않아요. 그 전까지는 해지를 취소할 수 있어요.',
  },
  keepPass: { en: 'Keep my pass', ko: '이용권 유지' },
  resumePass: { en: 'Undo cancellation', ko: '해지 취소' },

  purchase: { en: 'Purchase', ko: '구매' },
  price: { en: 'Price', ko: '가격' },
  discount: { en: 'Membership discount ({{percent}}%)', ko: '멤버십 할인 ({{percent}}%)' },
  total: { en: 'Total', ko: '결제 금액' },
  pay: { en: 'Pay {{price}}', ko: '{{price}} 결제하기' },
  filmTerms: {
    en: 'You pay once, and the film is yours to keep. It plays with or without a pass.',
    ko: '한 번 결제하면 계속 소장할 수 있어요. 이용권이 없어도 볼 수 있어요.',
  },
  offerMembership: { en: 'Have a partner membership?', ko: '제휴 멤버십이 있나요?' },
  offerMembershipHint: {
    en: 'Add its number and save {{percent}}% on this film',
    ko: '번호를 등록하면 이 영화를 {{percent}}% 할인받을 수 있어요',
  },
  owned: { en: 'You own this film', ko: '구매한 영화예요' },
  ownedHint: { en: 'Find it in My, under Purchased.', ko: '마이 > 구매에서 볼 수 있어요.' },
  notForSale: { en: 'Nothing to buy', ko: '구매할 필요가 없어요' },
  openTitle: { en: 'Go to the title', ko: '작품 보러 가기' },

  confirming: { en: 'Confirming your payment…', ko: '결제를 확인하고 있어요…' },
  outcome_pending: { en: 'Payment pending', ko: '결제 대기 중' },
  outcomeHint_pending: {
    en: 'There is no need to pay again. You can leave this screen: it unlocks as soon as the payment arrives.',
    ko: '다시 결제하지 않아도 돼요. 이 화면을 나가도 결제가 확인되면 바로 볼 수 있어요.',
  },
  outcome_declined: { en: 'Payment not completed', ko: '결제가 완료되지 않았어요' },
  outcomeHint_declined: {
    en: 'You were not charged. Try again, or use another card.',
    ko: '결제된 금액은 없어요. 다시 시도하거나 다른 카드를 사용해 주세요.',
  },
  outcome_refunded: { en: 'Payment refunded', ko: '결제가 환불됐어요' },
  outcomeHint_refunded: {
    en: 'It could not be used for this order, so all of it goes back to you.',
    ko: '이 주문에 쓸 수 없는 결제라서 전액을 돌려드려요.',
  },
  checkAgain: { en: 'Check again', ko: '다시 확인' },
  reopen: { en: 'Open the payment page', ko: '결제 페이지 열기' },
  arrived: {
    en: 'Payment received for {{name}}. You can watch now.',
    ko: '{{name}} 결제가 확인됐어요. 지금 볼 수 있어요.',
  },

  payments: { en: 'Payment history', ko: '결제 내역' },
  noPayments: { en: 'No payments yet', ko: '결제 내역이 없어요' },
  noPaymentsHint: {
    en: 'What you pay for the pass and for films is listed here.',
    ko: '이용권과 영화를 결제하면 여기에 표시돼요.',
  },
  kind_pass: { en: 'Pass', ko: '이용권' },
  kind_renewal: { en: 'Renewal', ko: '정기 결제' },
  kind_film: { en: 'Film', ko: '영화' },
  order_pending: { en: 'Pending', ko: '대기 중' },
  order_declined: { en: 'Not completed', ko: '미완료' },
  order_paid: { en: 'Paid', ko: '결제 완료' },
  order_refunding: { en: 'Being refunded', ko: '환불 중' },
  order_refunded: { en: 'Refunded', ko: '환불 완료' },

  membership: { en: 'Partner membership', ko: '제휴 멤버십' },
  membershipBenefit: { en: '{{percent}}% off new releases', ko: '최신 개봉작 {{percent}}% 할인' },
  membershipTerms: {
    en: 'The discount applies to the films that offer it. A number can be saved on one account at a time.',
    ko: '할인 대상 영화에 적용돼요. 번호 하나는 한 계정에만 등록할 수 있어요.',
  },
  membershipNo: { en: 'Membership number', ko: '멤버십 번호' },
  membershipHint: {
    en: 'As on your card, with or without spaces and dashes',
    ko: '카드에 적힌 대로 입력해 주세요. 공백과 하이픈은 없어도 돼요',
  },
  membershipSaved: { en: 'Membership saved', ko: '멤버십을 등록했어요' },
  removeMembership: { en: 'Remove number', ko: '번호 삭제' },
  removeMembershipTitle: { en: 'Remove this number?', ko: '이 번호를 삭제할까요?' },
  removeMembershipBody: {
    en: 'New releases go back to their full price. Films you have bought stay yours.',
    ko: '더 이상 할인을 받을 수 없어요. 이미 구매한 영화는 그대로 볼 수 있어요.',
  },

  planName: { en: 'Plan name', ko: '이용권 이름' },
  planPrice: { en: 'Price a month (₩)', ko: '월 요금 (원)' },
  planPriceHint: {
    en: 'A lower price applies to everyone from their next renewal. A higher one applies only to new subscribers.',
    ko: '요금을 내리면 모든 구독자의 다음 결제부터, 올리면 새 구독자에게만 적용돼요.',
  },
  holders: { en: 'Viewers with the pass now: {{holders}}', ko: '현재 이용권 보유자: {{holders}}명' },
  preview: { en: 'What viewers see', ko: '시청자에게 보이는 모습' },
} as const satisfies Phrases;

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
    ko: '이용권이 만료됐어요. 계속 보려면 다시 구독해 주세요.',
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
