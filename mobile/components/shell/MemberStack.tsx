import { Redirect, router, usePathname } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StuckAlert } from '@/components/unsent/StuckAlert';
import { useAccountState } from '@/contexts/AccountContext';
import { MemberProvider } from '@/contexts/MemberContext';
import { useLiveSession } from '@/hooks/useLiveSession';
import { askForLastingStorage } from '@/services/offlineShell';
import { rememberDestination, takeDestination } from './destination';
import { ScreenStack } from './ScreenStack';

function Background({ token }: { token: string }): ReactNode {
  useLiveSession(token);
  useEffect(() => {
    askForLastingStorage();
    const destination = takeDestination();
    if (destination) router.push(destination);
  }, []);
  return <StuckAlert />;
}

function ToSignIn({ isNewcomer }: { isNewcomer: boolean }): ReactNode {
  const path = usePathname();
  useEffect(() => {
    if (isNewcomer) rememberDestination(path);
  }, [isNewcomer, path]);
  return <Redirect href="/sign-in" />;
}

/** The screens of a signed-in, active member. */
export function MemberStack(): ReactNode {
  const { session } = useAccountState();
  // The case that one person had open is not where the next should land.
  const [cameSignedOut] = useState(!session);
  const isDrawn = useDeferredValue(true, false);
  if (!session) return <ToSignIn isNewcomer={cameSignedOut} />;
  const { me, workspace, token } = session;
  if (!workspace || !me.member) return <Redirect href="/welcome" />;

  return (
    <MemberProvider key={workspace.memberId} me={me} member={me.member} workspace={workspace}>
      <ScreenStack />
      {isDrawn && <Background token={token} />}
    </MemberProvider>
  );
}
