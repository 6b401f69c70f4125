export const billingErrors = {
  pass_required: 402,
  purchase_required: 402,
  already_held: 409,
  price_changed: 409,
  not_for_sale: 409,
  pass_ended: 409,
  payments_unavailable: 502,
  membership_invalid: 400,
  membership_unknown: 422,
  membership_taken: 409,
  memberships_unavailable: 502,
} as const;
