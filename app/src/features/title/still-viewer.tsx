import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { IconButton } from '@/ui/button';
import { Modal } from '@/ui/sheets/modal';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

interface Props {
  urls: string[];
  index: number;
  onTurn: (index: number) => void;
  onClose: () => void;
}

/** One still, as large as the window allows. */
export function StillViewer({ urls, index, onTurn, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const turn = (by: number): void => onTurn((index + by + urls.length) % urls.length);
  return (
    <Modal label={t('browse.stills')} onClose={onClose}>
      <View style={styles.viewer} onAccessibilityEscape={onClose}>
        <Artwork
          url={urls[index] ?? null}
          width={Math.min(width, height * WIDESCREEN)}
          ratio={WIDESCREEN}
          style={styles.still}
        />
        <IconButton
          icon={X}
          label={t('common.close')}
          style={[styles.control, { top, right }]}
          onPress={onClose}
        />
        {urls.length > 1 && (
          <Row gap="sm" style={[styles.control, { bottom }]}>
            <IconButton icon={ChevronLeft} label={t('browse.previous')} onPress={() => turn(-1)} />
            <Text variant="label">{t('browse.still', { number: index + 1, total: urls.length })}</Text>
            <IconButton icon={ChevronRight} label={t('browse.next')} onPress={() => turn(1)} />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.black },
  still: { borderRadius: 0 },
  control: {
    position: 'absolute',
    margin: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
