import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { UnsentCard } from './UnsentCard';

export function UnsentScreen(): ReactNode {
  const { t } = useWording();
  // While a long queue drains, sending comes before drawing each step of it.
  const items = useDeferredValue(useMemberState((state) => state.outbox.items));
  return (
    <Screen hasBack title={t('unsent.title')}>
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UnsentCard item={item} />}
        initialNumToRender={4}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-5 pb-4"
        ListHeaderComponent={
          items.length > 0 ? (
            <Text size="secondary" tone="muted">
              {t('unsent.keepOpen')}
            </Text>
          ) : null
        }
        ListEmptyComponent={<EmptyState icon={CircleCheck} title={t('unsent.empty')} />}
      />
    </Screen>
  );
}
