import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { IconButton } from '@/ui/button';
import { Modal } from '@/ui/sheets/modal';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

interface Props {
  urls: string[];
  firstIndex: number;
  onClose: () => void;
}

/** One still at a time, as large as the window allows. */
export function StillViewer({ urls, firstIndex, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(firstIndex);
  const pages = useRef<FlatList<string>>(null);
  const turn = (by: number): void =>
    pages.current?.scrollToIndex({ index: (index + by + urls.length) % urls.length, animated: false });
  return (
    <Modal label={t('browse.stills')} onClose={onClose}>
      <View style={styles.viewer} onAccessibilityEscape={onClose}>
        <FlatList
          // A turned phone starts a new list at the same still.
          key={width}
          ref={pages}
          horizontal
          pagingEnabled
          bounces={false}
          role="group"
          aria-label={t('browse.stills')}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
          data={urls}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, page) => ({ index: page, length: width, offset: page * width })}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <View style={[styles.centre, { width, height }]}>
              <Artwork
                url={item}
                width={Math.min(width, height * WIDESCREEN)}
                ratio={WIDESCREEN}
                style={styles.still}
              />
            </View>
          )}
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
  viewer: { flex: 1, alignItems: 'center', backgroundColor: colors.black },
  centre: { alignItems: 'center', justifyContent: 'center' },
  still: { borderRadius: 0 },
  control: {
    position: 'absolute',
    margin: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
