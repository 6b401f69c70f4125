import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** In a browser, gives the focus back on unmounting. `Modal` does not when a field in it has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null));
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}
