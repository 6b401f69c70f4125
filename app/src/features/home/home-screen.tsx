import { browseApi } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { HeroPage } from '@/panels/titles/hero-page';
import { HeroSkeleton } from '@/panels/titles/hero-skeleton';
import { usePageTitle } from '@/platform/use-page-title';
import { Loaded } from '@/ui/loading/loaded';
import { Logo } from '@/ui/logo';
import { useWide } from '@/ui/window-shape';
import { HomeRows } from './home-rows';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('tabs.home'));
  // A wide window has the logo beside the tabs.
  const wide = useWide();
  const home = useEndpoint(browseApi.home, {});
  return (
    <HeroPage bar={!wide && <Logo />} onRefresh={home.refetch}>
      <Loaded query={home} skeleton={<HeroSkeleton />}>
        {(content) => <HomeRows {...content} />}
      </Loaded>
    </HeroPage>
  );
}
