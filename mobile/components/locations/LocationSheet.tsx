import type { TreeNode } from '@janitorial/domain';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { GroupTitle } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import type { SiteTree } from '@/services/sites/siteTrees';
import { Breadcrumb } from './Breadcrumb';
import { LocationRow } from './LocationRow';

const MATCHES_SHOWN = 50;
// As many as fit above a keyboard.
const ROWS_DRAWN_FIRST = 5;

// By place, so that a keystroke changes the rows' text and does not build them anew.
const keyOf = (_: TreeNode, index: number): string => String(index);

interface LocationSheetProps {
  siteName: string;
  tree: SiteTree;
  recents: TreeNode[];
  chosenId: string | null;
  onChoose(node: TreeNode): void;
  onClose(): void;
}

function Browser({
  siteName,
  tree,
  recents,
  chosenId,
  onChoose,
}: Omit<LocationSheetProps, 'onClose'>): ReactNode {
  const { t } = useWording();
  const list = useRef<FlatList<TreeNode>>(null);
  const offset = useRef(0);
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState<string | null>(null);
  const branch = (branchId && tree.choosable.byId.get(branchId)) || null;
  const open = useCallback((node: TreeNode | null) => setBranchId(node?.location.id ?? null), []);
  const matches = useMemo(
    () => (query.trim() ? tree.search(query, MATCHES_SHOWN) : null),
    [tree, query],
  );

  // The best matches are drawn with the keystroke, and the rest right after it.
  const settledMatches = useDeferredValue(matches);
  const shownMatches = matches && [
    ...matches.slice(0, ROWS_DRAWN_FIRST),
    ...(settledMatches?.slice(ROWS_DRAWN_FIRST, matches.length) ?? []),
  ];
  const onOpen = matches ? undefined : open;
  const renderRow = useCallback<ListRenderItem<TreeNode>>(
    ({ item }) => (
      <LocationRow
        node={item}
        isChosen={item.location.id === chosenId}
        onChoose={onChoose}
        onOpen={onOpen}
      />
    ),
    [chosenId, onChoose, onOpen],
  );

  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, branchId]);

  const browsingHeader = (
    <>
      {!branch && recents.length > 0 && (
        <>
          <View className="px-4 pt-2">
            <GroupTitle>{t('locations.recent')}</GroupTitle>
          </View>
          {recents.map((node) => (
            <LocationRow
              key={node.location.id}
              icon={Clock}
              node={node}
              isChosen={node.location.id === chosenId}
              onChoose={onChoose}
            />
          ))}
        </>
      )}
      <Breadcrumb rootName={siteName} branch={branch} onOpen={open} />
      {branch && (
        <Row
          icon={CircleDot}
          tone="blue"
          title={t('locations.chooseBranch', { name: branch.location.name })}
          isChosen={branchId === chosenId}
          onPress={() => onChoose(branch)}
        />
      )}
    </>
  );

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField label={t('locations.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        ref={list}
        data={shownMatches ?? branch?.children ?? tree.choosable.roots}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        initialNumToRender={ROWS_DRAWN_FIRST}
        updateCellsBatchingPeriod={0}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={matches ? null : browsingHeader}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('locations.noMatch')}
            hint={t('locations.noMatchHint')}
          />
        }
        ListFooterComponent={
          shownMatches?.length === MATCHES_SHOWN ? (
            <Text size="secondary" tone="muted" className="p-4 text-center">
              {t('locations.moreMatches')}
            </Text>
          ) : null
        }
      />
    </>
  );
}

export function LocationSheet({ onClose, ...browser }: LocationSheetProps): ReactNode {
  const { t } = useWording();
  return (
    <Sheet isTall title={t('locations.title')} onClose={onClose}>
      <Browser {...browser} />
    </Sheet>
  );
}
