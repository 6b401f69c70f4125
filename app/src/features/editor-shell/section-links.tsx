import { accountApi } from '@movietv/domain/account/api';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { Badge } from '@/ui/badge';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { SECTIONS, type Section } from './sections';

const RECOUNT_MS = 15_000;
const LEAST_WIDTH_FOR_LABELS = 375;

export function SectionLinks({ horizontal }: { horizontal?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const labelled = !horizontal || width / fontScale >= LEAST_WIDTH_FOR_LABELS;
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
            style={[horizontal ? styles.tab : styles.link, section === current && styles.current]}
            onPress={() => router.dismissTo(path)}
          >
            <Icon icon={icon} size={18} color={color} />
            {labelled && (
              <Text variant={horizontal ? 'tag' : 'body'} color={color}>
                {label}
              </Text>
            )}
            {!!waiting[name] && <Badge label={String(waiting[name])} style={horizontal && styles.corner} />}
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
  corner: { position: 'absolute', top: 0, left: '56%' },
  current: { borderRadius: radius.md, backgroundColor: colors.raised },
});
