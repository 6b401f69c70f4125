import { accountApi } from '@movietv/domain/account/api';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { SECTIONS, type Section } from './sections';

const RECOUNT_MS = 15_000;
const LEAST_WIDTH_FOR_LABELS = 375;

export function SectionLinks({ layout }: { layout: 'sideBar' | 'rail' | 'tabs' }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [sideBar, horizontal] = [layout === 'sideBar', layout === 'tabs'];
  const labelled = sideBar || (horizontal && width >= LEAST_WIDTH_FOR_LABELS);
  const pathname = usePathname();
  const current = SECTIONS.findLast(({ path }) => pathname.startsWith(path));
  const waiting: Partial<Record<Section['name'], number>> =
    useEndpoint(accountApi.waitingWork, {}, { refetchInterval: RECOUNT_MS }).data ?? {};

  return (
    <ScrollView
      role="navigation"
      aria-label={t('editor.sections')}
      horizontal={horizontal}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={horizontal ? styles.tabs : styles.links}
    >
      {SECTIONS.map((section) => {
        const { name, path, icon } = section;
        const label = t(`editor.${name}`);
        const color = section === current ? 'text' : 'muted';
        return (
          <Touchable
            key={name}
            role="link"
            aria-label={labelled ? undefined : label}
            aria-current={section === current}
            style={[sideBar ? styles.link : styles.tab, section === current && styles.current]}
            onPress={() => router.dismissTo(path)}
          >
            <Icon icon={icon} size={18} color={color} />
            {labelled && (
              <Text variant={sideBar ? 'body' : 'tag'} color={color} allowFontScaling={sideBar}>
                {label}
              </Text>
            )}
            {!!waiting[name] && (
              <Text
                variant="tag"
                color="onAccent"
                allowFontScaling={sideBar}
                style={[styles.count, !sideBar && styles.corner]}
              >
                {waiting[name]}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  links: { gap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
  count: {
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
  corner: { position: 'absolute', top: 2, right: 2 },
  current: { borderRadius: radius.md, backgroundColor: colors.raised },
});
