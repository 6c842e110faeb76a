import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useThrottled } from '@/hooks/useThrottled';
import type { OutboxItem } from '@/services/outbox/items';
import { UnsentCard } from './UnsentCard';

// While a long queue drains, sending comes before drawing each step of it.
const REDRAW_PAUSE_MS = 500;

const UnsentList = memo(function UnsentList({ items }: { items: OutboxItem[] }): ReactNode {
  const { t } = useWording();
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
});

export function UnsentScreen(): ReactNode {
  const items = useMemberState((state) => state.outbox.items);
  const paced = useThrottled(items, REDRAW_PAUSE_MS);
  return <UnsentList items={items.length === 0 ? items : paced} />;
}
