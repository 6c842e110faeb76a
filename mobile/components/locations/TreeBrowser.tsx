import type { TreeNode } from '@janitorial/domain';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { Box } from '@/components/ui/Box';
import { GroupTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useWording } from '@/contexts/WordingContext';
import { Breadcrumb } from './Breadcrumb';
import { PathRow, type NodeChoice } from './PathRow';

// With the recents, about a screenful.
const ROWS_DRAWN_FIRST = 5;

// By place, so that opening a branch changes the rows' text and does not build them anew.
const keyOf = (_: TreeNode, index: number): string => String(index);

interface TreeBrowserProps extends NodeChoice {
  siteName: string;
  roots: TreeNode[];
  recents: TreeNode[];
  branch: TreeNode | null;
  onOpen(branch: TreeNode | null): void;
}

/** The recents, and the tree one level at a time. */
export const TreeBrowser = memo(function TreeBrowser({
  siteName,
  roots,
  recents,
  branch,
  onOpen,
  chosenId,
  onChoose,
}: TreeBrowserProps): ReactNode {
  const { t } = useWording();
  const list = useRef<FlatList<TreeNode>>(null);
  const isScrolled = useRef(false);
  const branchId = branch?.location.id;
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [branchId]);

  const renderRow = useCallback<ListRenderItem<TreeNode>>(
    ({ item }) => {
      const count = item.children.length;
      return (
        <Row
          icon={MapPin}
          title={item.location.name}
          subtitle={count > 0 && t('locations.inside', { count })}
          isChosen={item.location.id === chosenId}
          leadsOn={count > 0}
          onPress={() => (count > 0 ? onOpen(item) : onChoose(item))}
        />
      );
    },
    [t, chosenId, onChoose, onOpen],
  );

  const header = (
    <>
      {!branch && recents.length > 0 && (
        <>
          <Box className="px-4 pt-2">
            <GroupTitle>{t('locations.recent')}</GroupTitle>
          </Box>
          {recents.map((node) => (
            <PathRow
              key={node.location.id}
              icon={Clock}
              node={node}
              chosenId={chosenId}
              onChoose={onChoose}
            />
          ))}
        </>
      )}
      <Breadcrumb rootName={siteName} branch={branch} onOpen={onOpen} />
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
    <FlatList
      ref={list}
      data={branch?.children ?? roots}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      initialNumToRender={ROWS_DRAWN_FIRST}
      updateCellsBatchingPeriod={0}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
    />
  );
});
