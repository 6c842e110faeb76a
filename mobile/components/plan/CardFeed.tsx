import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { OfflineBanner } from '@/components/cases/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { Spinner } from '@/components/ui/EmptyState';
import { useAccount } from '@/contexts/AccountContext';
import type { CaseList } from '@/hooks/useCaseList';
import { useTask } from '@/hooks/useTask';

interface CardFeedProps<Item> {
  /** Where the items come from. */
  list: CaseList;
  items: Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  empty: ReactNode;
}

/** A list of cases with its banner, spinners and pull to refresh. */
export function CardFeed<Item>({
  list: { isLoading, hasMore, failure, loadMore },
  items,
  keyOf,
  renderItem,
  empty,
}: CardFeedProps<Item>): ReactNode {
  const account = useAccount();
  const pull = useTask();
  return (
    <>
      <Box className="px-5">
        <OfflineBanner failure={failure} />
      </Box>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => <>{renderItem(item)}</>}
        tabIndex={0}
        initialNumToRender={7}
        windowSize={5}
        refreshing={pull.isBusy}
        onRefresh={() => void pull.run(account.refresh)}
        onEndReached={loadMore}
        contentContainerClassName="grow gap-3 px-5 pb-4 pt-2"
        ListEmptyComponent={
          <View className="grow">{isLoading ? <Spinner /> : !failure && empty}</View>
        }
        ListFooterComponent={hasMore && !failure ? <Spinner /> : null}
      />
    </>
  );
}
