import type { Invite } from '@janitorial/domain';
import { useState, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { InviteChoices } from '@/components/welcome/InviteChoices';
import { useAccount } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { saveAndReload } from '@/services/management/failures';

/** For someone who made an organization of their own before their invite came. */
export function LateInvites(): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const { me, workspace } = useMembership();
  const [chosen, setChosen] = useState<Invite | null>(null);
  const { run, isBusy, failure } = useTask();
  const join = ({ id }: Invite): void =>
    void run(() => saveAndReload(workspace.api.acceptInvite(id), account.refreshMe));

  return (
    <>
      {me.invites.length > 0 && (
        <InviteChoices title={t('profile.invites')} invites={me.invites} onChoose={setChosen} />
      )}
      {chosen && (
        <Confirmation
          title={t('profile.leaveTitle', { organization: me.organization?.name })}
          body={t('profile.leaveBody')}
          failure={failure}
          choices={[
            {
              label: t('welcome.join', { organization: chosen.organizationName }),
              look: 'destructive',
              isBusy,
              onPress: () => join(chosen),
            },
          ]}
          dismissLabel={t('common.cancel')}
          onDismiss={() => setChosen(null)}
        />
      )}
    </>
  );
}
