import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { FailureNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';

/** Asks first if there is work that nobody else has seen yet. */
export function SignOutRow(): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const { run, failure } = useTask();
  const [warnings, setWarnings] = useState<string[]>([]);

  function signOut(): void {
    setWarnings([]);
    void run(account.signOut);
  }

  function ask(): void {
    const workspace = account.get().session?.workspace;
    const unsent = workspace?.store.getState().outbox.items.length ?? 0;
    const drafts = workspace?.drafts.count() ?? 0;
    if (unsent + drafts === 0) return signOut();
    setWarnings([
      ...(unsent > 0 ? [t('profile.unsent', { count: unsent })] : []),
      ...(drafts > 0 ? [t('profile.drafts', { count: drafts })] : []),
    ]);
  }

  return (
    <>
      <Row icon={LogOut} title={t('profile.signOut')} onPress={ask} />
      <FailureNotice failure={failure} />
      {warnings.length > 0 && (
        <Confirmation
          title={t('profile.signOutTitle')}
          body={[...warnings, t('profile.signOutBody')].join(' ')}
          choices={[{ label: t('profile.signOut'), look: 'destructive', onPress: signOut }]}
          dismissLabel={t('profile.stay')}
          onDismiss={() => setWarnings([])}
        />
      )}
    </>
  );
}
