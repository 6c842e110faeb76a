import type { TreeNode } from '@janitorial/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller, type ScrollerHandle } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { PathRow, type NodeChoice } from './PathRow';

export const MATCHES_SHOWN = 50;
// As many as fit above a keyboard.
const TOP_RANKS = [0, 1, 2, 3, 4];

interface MatchListProps extends NodeChoice {
  matches: TreeNode[] | null;
}

const LesserMatches = memo(function LesserMatches({
  matches,
  ...choice
}: MatchListProps): ReactNode {
  const { t } = useWording();
  return (
    <>
      {matches?.slice(TOP_RANKS.length).map((node, rank) => (
        <PathRow key={rank} node={node} {...choice} />
      ))}
      {matches?.length === MATCHES_SHOWN && (
        <Text size="secondary" tone="muted" className="p-4 text-center">
          {t('locations.moreMatches')}
        </Text>
      )}
    </>
  );
});

/** The top rows are built before the search, so a keystroke only fills them in. The rest follow. */
export function MatchList({ matches, ...choice }: MatchListProps): ReactNode {
  const { t } = useWording();
  const list = useRef<ScrollerHandle>(null);
  const settledMatches = useDeferredValue(matches);

  useEffect(() => {
    list.current?.toTop();
  }, [matches]);

  return (
    <Scroller ref={list} contentClassName="web:block">
      {TOP_RANKS.map((rank) => (
        <Box key={rank} className={matches && !matches[rank] ? 'hidden' : 'flex'}>
          <PathRow node={matches?.[rank]} {...choice} />
        </Box>
      ))}
      <Box className={matches?.[TOP_RANKS.length] ? 'flex' : 'hidden'}>
        <LesserMatches matches={settledMatches} {...choice} />
      </Box>
      {matches?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('locations.noMatch')}
          hint={t('locations.noMatchHint')}
        />
      )}
    </Scroller>
  );
}
