import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/contexts/WordingContext';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={CircleAlert}
        title={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
