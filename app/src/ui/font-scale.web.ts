import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { create } from 'zustand';

const USUAL_SIZE = 16;

const browserScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const useFontScale = create<number>(browserScale);
addEventListener('resize', () => useFontScale.setState(browserScale()));

/** react-native-web writes sizes in pixels, which ignore the font size set in the browser. */
export function scalable(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const grown = (size?: number): unknown => size && `min(${size / USUAL_SIZE}rem, ${size * most}px)`;
  return [style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) } as TextStyle];
}
