export const catalogErrors = {
  price_required: 400,
  new_release_not_movie: 400,
  range_backwards: 400,
  range_past_end: 422,
  poster_expired: 409,
  poster_unavailable: 422,
  episode_bought: 409,
  too_many_stills: 409,
  too_many_episodes: 400,
  title_full: 409,
} as const;
