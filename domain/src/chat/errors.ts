export const chatErrors = {
  message_length: 400,
  word_blocked: 400,
  word_unusable: 400,
  chat_timed_out: 403,
  chat_banned: 403,
  too_many_words: 409,
  too_many_blocks: 409,
  message_too_soon: 429,
  too_many_sockets: 429,
} as const;
