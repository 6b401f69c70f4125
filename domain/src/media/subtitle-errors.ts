/** Each comes with the `fileName`, and `subtitle_bad_time` with the `line`. */
export const subtitleErrors = {
  subtitle_unreadable: 422,
  subtitle_empty: 422,
  subtitle_bad_time: 422,
} as const;
