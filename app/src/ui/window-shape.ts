import { Platform, useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';

/** A tablet or a desktop window, with room for a side bar or a second column. */
export const useWide = (): boolean => useWindowDimensions().width >= 900;

/** A wide browser window, which probably comes with a keyboard and a mouse. */
export const useAtDesk = (): boolean => useWide() && Platform.OS === 'web';

/** Room for few lines of text, as on a phone on its side or with large text. Ornaments give way. */
export const useShort = (): boolean => useWindowDimensions().height / useFontScale() < 400;

/** Room for only a word or two on a line, as on a phone with large text. */
export const useNarrow = (): boolean => useWindowDimensions().width / useFontScale() < 280;

/** Room for a row's status and buttons at its end. */
export const useRoomy = (): boolean => useWindowDimensions().width / useFontScale() >= 700;

/** Whether an aside goes below a video. */
export function useUpright(): boolean {
  const { width, height } = useWindowDimensions();
  return width < Math.max(height, 480);
}

/** A tablet or a desktop window, where a phone's controls would look lost. */
export function useLarge(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= 600;
}
