import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { isSettled, useSession } from '@/data/session';
import { SignedInApp } from '@/features/shell/signed-in-app';
import { usePreloaded } from '@/platform/use-preloaded';

/** A browser keeps its own history, and there the tabs would hide where Back should lead after a checkout. */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

const HOME = [() => import('./(tabs)/_layout'), () => import('./(tabs)/index')];

const BROWSING_SCREENS = [
  () => import('./(tabs)/live'),
  () => import('./(tabs)/search'),
  () => import('./(tabs)/my'),
  () => import('./title/[titleId]'),
  () => import('./browse/[kind]'),
  () => import('./watch/[episodeId]'),
];

const OTHER_SCREENS = [
  () => import('./trailer/[titleId]'),
  () => import('./artist/[titleId]'),
  () => import('./clip/[clipId]'),
  () => import('./channel/[id]'),
  () => import('./pass'),
  () => import('./buy/[titleId]'),
  () => import('./profile'),
  () => import('./devices'),
  () => import('./payments'),
  () => import('./membership'),
];

const PRELOADED = [HOME, BROWSING_SCREENS, OTHER_SCREENS];

export default function ViewerGuard(): ReactNode {
  const user = useSession((session) => session?.user);
  usePreloaded(PRELOADED);
  const pathname = usePathname();
  // A link is followed after signing in. The screen from which someone signed out is not.
  const [link] = useState(() => ((user && isSettled(user)) || pathname === '/' ? {} : { next: pathname }));
  if (!user || !isSettled(user)) return <Redirect href={{ pathname: '/sign-in', params: link }} />;
  return <SignedInApp key={user.id} user={user} />;
}
