import { act } from '@testing-library/react-native';

/** Sends an event of `AppState` or `AccessibilityInfo`, whose Jest stand-ins only record who listens. */
export const sendSystemEvent = (source, name, value) =>
  act(() => {
    for (const [heard, listener] of source.addEventListener.mock.calls) if (heard === name) listener(value);
  });
