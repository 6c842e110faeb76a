import { Redirect } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useWhenShown } from '@/components/management/useWhenShown';
import { DeletionRow } from '@/components/profile/DeletionRow';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Card';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import type { Session } from '@/services/account/session';
import { saveAndReload } from '@/services/management/failures';
import { CheckAgain } from './CheckAgain';
import { CreateOrganization } from './CreateOrganization';
import { InviteChoices } from './InviteChoices';

function Deactivated(): ReactNode {
  const { t, describeFailure } = useWording();
  return (
    <Screen title={t('welcome.inactiveTitle')}>
      <Scroller>
        <EmptyState
          icon={UserX}
          title={describeFailure('member_inactive')}
          hint={t('welcome.inactiveHint')}
        />
        <CheckAgain noNews={t('welcome.stillInactive')} />
        <Group>
          <SignOutRow />
          <DeletionRow />
        </Group>
      </Scroller>
    </Screen>
  );
}

function ChooseInvite({ session, onDecline }: { session: Session; onDecline(): void }): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const { run, isBusy, failure } = useTask();
  return (
    <Screen title={t('welcome.chooseTitle')}>
      <Scroller>
        <Text tone="muted">{t('welcome.chooseHint')}</Text>
        <InviteChoices
          invites={session.me.invites}
          onChoose={({ id }) =>
            void run(() => saveAndReload(session.api.acceptInvite(id), account.refreshMe))
          }
        />
        <FailureNotice failure={failure} />
        {isBusy ? (
          <Spinner />
        ) : (
          <Button look="link" label={t('welcome.createInstead')} onPress={onDecline} />
        )}
        <Group>
          <SignOutRow />
        </Group>
      </Scroller>
    </Screen>
  );
}

/** For someone who is signed in, but no active member. */
export function WelcomeScreen(): ReactNode {
  const { session } = useAccountState();
  const [hasDeclined, setHasDeclined] = useState(false);
  const [isFounder, setIsFounder] = useState(false);
  useWhenShown(useAccount().refreshMe);

  if (!session) return <Redirect href="/sign-in" />;
  if (session.workspace) return <Redirect href={isFounder ? '/sites' : '/'} />;
  if (session.me.member) return <Deactivated />;
  const isInvited = session.me.invites.length > 0;
  if (isInvited && !hasDeclined)
    return <ChooseInvite session={session} onDecline={() => setHasDeclined(true)} />;
  return (
    <CreateOrganization
      session={session}
      onShowInvites={isInvited ? () => setHasDeclined(false) : undefined}
      onSubmit={() => setIsFounder(true)}
    />
  );
}
