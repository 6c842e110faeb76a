import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/contexts/WordingContext';

export function MissingPage(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={SearchX}
        title={t('common.pageMissing')}
        action={{ label: t('common.goToCases'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
