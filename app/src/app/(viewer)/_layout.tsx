import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { isSettled, useSession } from '@/data/session';
import { SignedInApp } from '@/features/shell/signed-in-app';

/** A browser keeps its own history, and there the tabs would hide where Back should lead after a checkout. */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function ViewerGuard(): ReactNode {
  const user = useSession((session) => session?.user);
  const pathname = usePathname();
  // A link is followed after signing in. The screen from which someone signed out is not.
  const [link] = useState(() => ((user && isSettled(user)) || pathname === '/' ? {} : { next: pathname }));
  if (!user || !isSettled(user)) return <Redirect href={{ pathname: '/sign-in', params: link }} />;
  return <SignedInApp key={user.id} user={user} />;
}
