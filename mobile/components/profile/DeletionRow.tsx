import { LIMITS, dayOf, shiftDay } from '@janitorial/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Confirmation } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Row';
import { useAccount, useAccountState } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import type { Session } from '@/services/account/session';
import { saveAndReload } from '@/services/management/failures';

function DeletionQuestion({ session, onClose }: { session: Session; onClose(): void }): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const showToast = useToast();
  const { run, isBusy, failure } = useTask();
  // What is erased depends on who else is a member right now.
  useWhenShown(account.refreshMe);

  async function request(): Promise<void> {
    await saveAndReload(session.api.requestDeletion(), account.refreshMe);
    showToast({ icon: CircleCheck, tone: 'green', title: t('deletion.recorded') });
    onClose();
  }

  return (
    <Confirmation
      title={t('deletion.title')}
      body={t(session.me.soleMember ? 'deletion.bodyAlone' : 'deletion.body')}
      failure={failure}
      choices={[
        {
          label: t('deletion.confirm'),
          look: 'destructive',
          isBusy,
          onPress: () => void run(request),
        },
      ]}
      dismissLabel={t('common.cancel')}
      onDismiss={onClose}
    />
  );
}

/** Needs no workspace, since a deactivated member can ask for deletion too. */
export function DeletionRow(): ReactNode {
  const { t, formatDay } = useWording();
  const { session } = useAccountState();
  const [isAsking, setIsAsking] = useState(false);
  if (!session) return null;

  const { deletionRequest } = session.me;
  if (deletionRequest) {
    const day = shiftDay(dayOf(new Date(deletionRequest.requestedAt)), LIMITS.deletionDays);
    return (
      <Row
        icon={Hourglass}
        tone="amber"
        title={t('deletion.pending')}
        subtitle={t('deletion.pendingHint', { day: formatDay(day) })}
      />
    );
  }
  return (
    <>
      <Row
        icon={Trash}
        tone="red"
        title={t('deletion.request')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeletionQuestion session={session} onClose={() => setIsAsking(false)} />}
    </>
  );
}
