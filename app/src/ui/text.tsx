import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { scalable } from './font-scale';
import { TextLimit } from './text-limit';
import { colors, typeScale, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  centered?: boolean;
}

const HEADINGS = ['banner', 'display', 'title', 'heading'];
const CENTERED = { textAlign: 'center' } as const;

/** In points. Large text doubles the small sizes, while a headline still fits a few words on a line. */
const MOST_GROWTH = 15;

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props): ReactNode {
  const most =
    props.maxFontSizeMultiplier ?? Math.min(use(TextLimit), 1 + MOST_GROWTH / typeScale[variant].fontSize);
  const look = [typeScale[variant], { color: colors[color] }, centered && CENTERED, style];
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={most}
      style={props.allowFontScaling === false ? look : scalable(look, most)}
      {...props}
    />
  );
}
