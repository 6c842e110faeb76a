import { joinPath } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { CutAtStart } from './CutAtStart';

/** A path on one row. A long one loses its start, and never the room. */
export function PathText({ names }: { names: string[] }): ReactNode {
  const above = names.slice(0, -1);
  return (
    <Box className="flex-1 flex-row">
      {above.length > 0 && (
        <CutAtStart size="secondary" tone="muted">
          {joinPath(above)}
        </CutAtStart>
      )}
      <Text size="secondary" tone="muted" className={above.length > 0 ? 'max-w-[85%]' : 'shrink'}>
        {joinPath([...(above.length > 0 ? [''] : []), ...names.slice(-1)])}
      </Text>
    </Box>
  );
}
