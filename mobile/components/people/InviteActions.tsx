import type { Invite } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { revokeInvite, sendInvite } from '@/services/management/people';
import { useDescribeAccess } from './useDescribeAccess';

interface InviteActionsProps {
  invite: Invite;
  onSent(email: string): void;
  onClose(): void;
}

export function InviteActions({ invite, onSent, onClose }: InviteActionsProps): ReactNode {
  const { t } = useWording();
  const { workspace } = useMembership();
  const describeAccess = useDescribeAccess();
  const { run, isBusy, failure } = useTask();
  const sendAgain = (): Promise<void> =>
    sendInvite(workspace, invite).then(() => onSent(invite.email));

  return (
    <Confirmation
      title={invite.email}
      body={describeAccess(invite)}
      failure={failure}
      choices={[
        {
          label: t('people.sendAgain'),
          look: 'filled',
          isDisabled: isBusy,
          onPress: () => void run(() => sendAgain().then(onClose)),
        },
        {
          label: t('people.revoke'),
          look: 'warning',
          isDisabled: isBusy,
          onPress: () => void run(() => revokeInvite(workspace, invite.id).then(onClose)),
        },
      ]}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    />
  );
}
