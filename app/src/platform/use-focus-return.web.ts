import { useEffect, useState } from 'react';

/** Gives the focus back on unmounting. `Modal` does not when a field in it has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}
