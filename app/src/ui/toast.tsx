import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './text';
import { colors, COLUMN, radius, space } from './tokens';

const SHOWN_MS = 3500;
const ABOVE_TABS = 76;

const useToast = create<{ text: string } | null>(() => null);

/** A short word on something that has happened, which goes by itself. */
export function toast(text: string): void {
  useToast.setState({ text }, true);
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost(): ReactNode {
  const shown = useToast();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TABS;
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {shown && (
        <View style={styles.toast}>
          <Text variant="label" color="ground">
            {shown.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: COLUMN,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
});
