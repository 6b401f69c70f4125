import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Color } from './tokens';

export interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package's index would bundle every icon. */
  icon: LucideIcon;
  size?: number;
  color?: Color;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Shape,
  size = 22,
  color = 'text',
  filled,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
});
