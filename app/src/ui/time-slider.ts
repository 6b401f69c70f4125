import type { ViewProps } from 'react-native';
import { formatClock } from '@/strings/format';

interface TimeSlider {
  label: string;
  second: number;
  durationSec: number;
  /** A screen reader's swipe up or down. */
  onStep: (direction: 1 | -1) => void;
}

/** The props that make a view a slider over a video's time, for a screen reader. */
export const timeSlider = ({ label, second, durationSec, onStep }: TimeSlider): ViewProps => ({
  accessible: true,
  // iOS makes nothing of `role: 'slider'`.
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': Math.floor(durationSec),
  'aria-valuenow': Math.floor(second),
  'aria-valuetext': formatClock(second),
  // Otherwise VoiceOver's double tap is a touch in the middle, which jumps there.
  onAccessibilityTap: () => undefined,
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});
