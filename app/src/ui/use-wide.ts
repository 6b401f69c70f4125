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
