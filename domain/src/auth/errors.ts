export const authErrors = {
  phone_invalid: 400,
  country_not_served: 400,
  code_incorrect: 400,
  code_expired: 400,
  deletion_pending: 403,
  last_editor: 409,
  resend_too_soon: 429,
  sign_in_locked: 429,
  too_many_codes: 429,
  sms_failed: 502,
} as const;
