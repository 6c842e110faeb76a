import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';

/** News replaces the screen. `noNews` is what to say otherwise. */
export function CheckAgain({ noNews }: { noNews: string }): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const { run, isBusy, failure } = useTask();
  const [wasChecked, setWasChecked] = useState(false);
  return (
    <>
      <Button
        label={t('welcome.checkAgain')}
        icon={RefreshCw}
        isBusy={isBusy}
        onPress={() => void run(() => account.refreshMe().then(() => setWasChecked(true)))}
      />
      <FailureNotice failure={failure} />
      {wasChecked && !isBusy && !failure && <Notice icon={Info} tint="blue" message={noNews} />}
    </>
  );
}
