import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { useAccount, useIsOnline } from '@/contexts/AccountContext';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import type { FailureCode } from '@/services/api/failure';
import { inBackground } from '@/services/tasks';

/** Says that a list of cases is the cached one, and why. */
export function OfflineBanner({ failure }: { failure: FailureCode | null }): ReactNode {
  const { t, formatMoment } = useWording();
  const account = useAccount();
  const isOnline = useIsOnline();
  const refreshedAt = useMemberState((state) => state.directory.refreshedAt);

  if (isOnline)
    return <FailureNotice failure={failure} onRetry={() => inBackground(account.refresh())} />;
  const message = refreshedAt
    ? t('cases.offlineSince', { time: formatMoment(refreshedAt, new Date()) })
    : t('cases.offline');
  return <Notice icon={WifiOff} tint="amber" message={message} />;
}
