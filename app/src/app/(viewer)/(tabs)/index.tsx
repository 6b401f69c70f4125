import { browseApi } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/data/queries';
import { HomeScreen } from '@/features/home/home-screen';
import { usePreloaded } from '@/platform/use-preloaded';

/** The list is a script of its own, since it names every file of those screens. */
const preload = async (): Promise<unknown> => (await import('@/first-screens')).loadFirstScreens();

export default function Home(): ReactNode {
  // On a slow line, other screens would otherwise hold up Home's own answer.
  usePreloaded(useEndpoint(browseApi.home, {}).data && preload);
  return <HomeScreen />;
}
