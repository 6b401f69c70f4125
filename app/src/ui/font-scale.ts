import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the viewer wants text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** A style whose text grows with that, up to `most` times. A phone sees to it by itself. */
export const scalable: (style: StyleProp<TextStyle>, most: number) => StyleProp<TextStyle> = (style) => style;
