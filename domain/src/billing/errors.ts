export const billingErrors = {
  pass_required: 402,
  purchase_required: 402,
} as const;
