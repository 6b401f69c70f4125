export const liveErrors = {
  address_invalid: 400,
  address_private: 422,
  address_unreachable: 422,
  address_failed: 422,
  feed_not_hls: 422,
  feed_protected: 422,
  feed_ended: 422,
  feed_stalled: 422,
  feed_restarting: 422,
  room_name_reserved: 400,
  too_many_channels: 409,
  guide_not_xmltv: 422,
  guide_cut_short: 422,
  guide_encoding: 422,
  guide_bad_time: 422,
  guide_too_long: 422,
  guide_empty: 422,
  guide_outdated: 422,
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

export const GUIDE_ERRORS = [
  'guide_not_xmltv',
  'guide_cut_short',
  'guide_encoding',
  'guide_bad_time',
  'guide_too_long',
  'guide_empty',
  'guide_outdated',
] as const;
