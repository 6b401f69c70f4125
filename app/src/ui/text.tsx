import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  centered?: boolean;
}

const HEADINGS = ['banner', 'display', 'title', 'heading'];

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
