export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 any drag to the right would go back, even one along a timeline. The swipe from the edge stays.
  fullScreenGestureEnabled: false,
} as const;
