import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '@/platform/use-focus-return';
import { IconButton } from '../button';
import { Row } from '../stack';
import { Text } from '../text';
import { FULL_SCALE, TextLimit } from '../text-limit';
import { colors, COLUMN, radius, space } from '../tokens';
import { useReducedMotion } from '../use-reduced-motion';
import { useWide } from '../window-shape';
import { Modal } from './modal';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in sight under a long list. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, or a dialog in a wide window. It is open while it is rendered.
 * iOS shows one at a time: for a second step, change what the sheet holds.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const aboveHomeBar = { paddingBottom: insets.bottom + space.lg };
  useFocusReturn();
  const wide = useWide();
  const still = useReducedMotion() || wide;
  const [translateY] = useState(() => new Animated.Value(still ? 0 : 2 * space.xxl));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  const modal = (
    <Modal transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, wide && styles.dialog, { transform: [{ translateY }] }]}
        >
          <Row style={styles.header}>
            <Text variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, !footer && aboveHomeBar]}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={[styles.body, styles.footer, aboveHomeBar]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
  // It scrolls, however tight the place that opened it.
  return <TextLimit value={FULL_SCALE}>{modal}</TextLimit>;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  dialog: { borderRadius: radius.xl, marginBottom: space.xl },
  header: { padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1, minWidth: 0, marginVertical: space.xs },
  footer: { paddingTop: space.md },
  body: { gap: space.md, paddingHorizontal: space.lg },
});
