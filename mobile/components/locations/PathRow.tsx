import { joinPath, pathOf, type TreeNode } from '@janitorial/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { CutAtStart } from './CutAtStart';

export interface NodeChoice {
  chosenId: string | null;
  onChoose(node: TreeNode): void;
}

interface PathRowProps extends NodeChoice {
  /** Without one the row waits, blank and hidden. */
  node: TreeNode | undefined;
  icon?: Glyph;
}

/** A place with its whole path. One tap chooses it, a branch too. */
export const PathRow = memo(function PathRow({
  node,
  chosenId,
  onChoose,
  icon = MapPin,
}: PathRowProps): ReactNode {
  return (
    <Box className={node ? 'flex' : 'hidden'}>
      <Row
        icon={icon}
        title={node?.location.name ?? ''}
        subtitle={
          <Box className={node?.parent ? 'flex-row' : 'hidden'}>
            <CutAtStart size="secondary" tone="muted">
              {node?.parent ? joinPath(pathOf(node)) : ''}
            </CutAtStart>
          </Box>
        }
        isChosen={node?.location.id === chosenId}
        onPress={() => node && onChoose(node)}
      />
    </Box>
  );
});
