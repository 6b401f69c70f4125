import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MeContext } from '@/data/auth';
import { isSettled, useSession } from '@/data/session';
import { DeletionPendingScreen } from '@/features/profile/deletion-pending-screen';
import { SetupScreen } from '@/features/profile/setup-screen';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { isOwnPath } from '@/ui/own-path';

/** Every step between opening the app and using it, and then on to where the viewer was going. */
export default function Entrance(): ReactNode {
  const user = useSession((session) => session?.user);
  const { next = '/' } = useLocalSearchParams<{ next?: string }>();
  if (!user) return <SignInScreen />;
  if (isSettled(user)) return <Redirect withAnchor href={isOwnPath(next) ? next : '/'} />;
  return (
    <MeContext value={user}>
      {user.deletionRequestedAt ? (
        <DeletionPendingScreen requestedAt={user.deletionRequestedAt} />
      ) : (
        <SetupScreen />
      )}
    </MeContext>
  );
}
