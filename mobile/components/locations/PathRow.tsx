import { joinPath, pathOf, type TreeNode } from '@janitorial/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { CutAtStart } from './CutAtStart';

const BLANK = '\u00A0';

export interface NodeChoice {
  chosenId: string | null;
  onChoose(node: TreeNode): void;
}

interface PathRowProps extends NodeChoice {
  /** Without one the row is blank, and as tall as it will be. */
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
    <Row
      icon={icon}
      title={node?.location.name ?? BLANK}
      subtitle={
        node?.parent !== null && (
          <CutAtStart size="secondary" tone="muted">
            {node ? joinPath(pathOf(node)) : BLANK}
          </CutAtStart>
        )
      }
      isChosen={node?.location.id === chosenId}
      onPress={() => node && onChoose(node)}
    />
  );
});
