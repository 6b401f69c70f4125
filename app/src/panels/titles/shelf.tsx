import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStore } from 'zustand';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useReducedMotion } from '@/ui/use-reduced-motion';
import { useWide } from '@/ui/window-shape';
import { SectionHeading } from './section-heading';
import { ShelfArrows } from './shelf-arrows';
import { usePageLayout } from './use-page-layout';

interface Props<Item> {
  name: string;
  hint?: string;
  items: Item[];
  cardWidth: number;
  onSeeAll?: () => void;
  children: (item: Item, index: number) => ReactElement;
}

/** A named row of cards that scrolls sideways, with arrows for a mouse in a wide window. Empty, it is hidden. */
export function Shelf<Item>({ name, hint, items, cardWidth, onSeeAll, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { gutter, gap } = usePageLayout();
  const step = cardWidth + gap;
  const inView = Math.floor((useWindowDimensions().width - 2 * gutter + gap) / step);
  const arrows = useWide() && items.length > inView;
  const list = useRef<FlatList<Item>>(null);
  // In a store, so that scrolling renders the arrows again and not the cards.
  const [firstInView] = useState(() => createStore(() => 0));
  const animated = !useReducedMotion();
  const turnTo = (index: number): void => list.current?.scrollToOffset({ offset: index * step, animated });
  if (items.length === 0) return null;

  return (
    <View role="region" aria-label={name}>
      <SectionHeading name={name} hint={hint}>
        {arrows && (
          <ShelfArrows firstInView={firstInView} inView={inView} total={items.length} onTurn={turnTo} />
        )}
        {onSeeAll && (
          <Touchable aria-label={t('browse.seeAllOf', { name })} style={styles.seeAll} onPress={onSeeAll}>
            <Text variant="caption" color="muted">
              {t('browse.seeAll')}
            </Text>
          </Touchable>
        )}
      </SectionHeading>
      <FlatList
        ref={list}
        horizontal
        data={items}
        renderItem={({ item, index }) => <Slot item={item} index={index} width={step} card={children} />}
        getItemLayout={(_, index) => ({ index, length: step, offset: gutter + index * step })}
        initialNumToRender={inView + 2}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: gutter, paddingRight: gutter - gap }}
        onScroll={({ nativeEvent }) =>
          firstInView.setState(Math.ceil(Math.floor(nativeEvent.contentOffset.x) / step))
        }
      />
    </View>
  );
}

interface SlotProps<Item> {
  item: Item;
  index: number;
  width: number;
  card: Props<Item>['children'];
}

/** On the web, the list renders every cell again whenever its window moves. */
const Slot = memo(function Slot({ item, index, width, card }: SlotProps<unknown>) {
  return <View style={{ width }}>{card(item, index)}</View>;
}) as <Item>(props: SlotProps<Item>) => ReactNode;

const styles = StyleSheet.create({
  seeAll: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: space.sm },
});
