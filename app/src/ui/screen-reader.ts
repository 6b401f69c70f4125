import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether VoiceOver or TalkBack is on. A browser cannot tell. */
export const useScreenReader = create<boolean>((set) => {
  if (Platform.OS === 'web') return false;
  void AccessibilityInfo.isScreenReaderEnabled().then(set);
  AccessibilityInfo.addEventListener('screenReaderChanged', (on) => set(on));
  return false;
});

/** On a phone `role="alert"` says nothing by itself. The text is read as it appears, and not as it counts down. */
export function useAnnouncement(text: string | false | undefined): void {
  const announce = useEffectEvent(() => text && AccessibilityInfo.announceForAccessibility(text));
  const shown = !!text;
  useEffect(() => void announce(), [shown]);
}
