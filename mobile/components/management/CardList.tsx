import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Box } from '@/components/ui/Box';

interface CardListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls away with the rows, so that large text leaves room for them. */
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

/** Looks like a `Group`, but draws only the rows that are near the screen. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
}: CardListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const isLast = index === items.length - 1;
        return (
          <Box
            className={`overflow-hidden border-x border-line bg-card ${index === 0 ? 'rounded-t-group border-t' : ''} ${isLast ? 'rounded-b-group border-b' : ''}`}
          >
            <Box className={isLast ? '-mb-[1px]' : ''}>{renderRow(item)}</Box>
          </Box>
        );
      }}
      tabIndex={0}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-5 pb-4"
      ListHeaderComponent={<Box className="gap-2 pb-2 pt-1">{header}</Box>}
      ListEmptyComponent={<View className="grow">{empty}</View>}
      ListFooterComponent={<>{footer}</>}
    />
  );
}
