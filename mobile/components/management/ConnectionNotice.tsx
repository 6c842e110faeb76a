import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import type { FailureCode } from '@/services/api/failure';

interface ConnectionNoticeProps {
  failure: FailureCode | null;
  onRetry?(): void;
  /** In place of the usual words for being offline. */
  message?: string;
}

/** Says that the screen needs a connection, or else why it could not be loaded. */
export function ConnectionNotice({ failure, onRetry, message }: ConnectionNoticeProps): ReactNode {
  const { t } = useWording();
  return useIsOnline() ? (
    <FailureNotice failure={failure} onRetry={onRetry} />
  ) : (
    <Notice icon={WifiOff} tint="amber" message={message ?? t('manage.offline')} />
  );
}
