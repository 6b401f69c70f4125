export const liveErrors = {
  address_private: 422,
  address_unreachable: 422,
  address_failed: 422,
  feed_not_hls: 422,
  feed_protected: 422,
  feed_ended: 422,
  feed_stalled: 422,
  feed_restarting: 422,
} as const;

/** How fetching an address that an editor gave can fail. */
export const ADDRESS_ERRORS = [
  'address_private',
  'address_unreachable',
  'address_failed',
  'too_large',
] as const;

/** Why a channel can be off air. */
export const FEED_ERRORS = [
  ...ADDRESS_ERRORS,
  'feed_not_hls',
  'feed_protected',
  'feed_ended',
  'feed_stalled',
  'feed_restarting',
] as const;
