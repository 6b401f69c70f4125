import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  centered?: boolean;
}

const HEADINGS = ['banner', 'display', 'title', 'heading'];

/** In points. Large text doubles the small sizes, while a headline still fits a few words on a line. */
const MOST_GROWTH = 15;

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={Math.min(2, 1 + MOST_GROWTH / typeScale[variant].fontSize)}
      style={[typeScale[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
