import { Platform, useWindowDimensions } from 'react-native';

/** A tablet or a desktop window, with room for a side bar or a second column. */
export const useWide = (): boolean => useWindowDimensions().width >= 900;

/** A wide browser window, which probably comes with a keyboard and a mouse. */
export const useAtDesk = (): boolean => useWide() && Platform.OS === 'web';
