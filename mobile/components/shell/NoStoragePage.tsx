import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';

/** Without its storage the app could not keep a report, so it does not start. */
export function NoStoragePage(): ReactNode {
  const { t } = useWording();
  const { start } = useAccount();
  const { run, isBusy } = useTask();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={HardDrive}
        title={t('common.noStorage')}
        hint={t('common.noStorageHint')}
        action={{ label: t('common.retry'), isBusy, onPress: () => void run(start) }}
      />
    </Screen>
  );
}
