import { useWindowDimensions } from 'react-native';

/** A tablet or a desktop window, with room for a side bar or a second column. */
export const useWide = (): boolean => useWindowDimensions().width >= 900;
