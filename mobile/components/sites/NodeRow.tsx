import { joinPath, lineageOf, pathOf, type TreeNode } from '@janitorial/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';

export const INDENT = 16;

interface NodeRowProps {
  node: TreeNode;
  /** A search result shows its path, and does not unfold. */
  isMatch: boolean;
  isOpen: boolean;
  onToggle(node: TreeNode, isOpen: boolean): void;
  /** Left out where nothing can be added. */
  onAddInside?(node: TreeNode): void;
  onEdit(node: TreeNode): void;
}

export const NodeRow = memo(function NodeRow({
  node,
  isMatch,
  isOpen,
  onToggle,
  onAddInside,
  onEdit,
}: NodeRowProps): ReactNode {
  const { t } = useWording();
  const { name, level, archived } = node.location;
  const unfolds = !isMatch && node.children.length > 0;
  const isHidden = lineageOf(node).some(({ location }) => location.archived);
  const chevron = isOpen ? ChevronDown : ChevronRight;

  return (
    <Box className="flex-row flex-wrap items-center justify-end border-b border-line">
      <Tappable
        role="button"
        aria-expanded={unfolds ? isOpen : undefined}
        onPress={() => (unfolds ? onToggle(node, !isOpen) : onEdit(node))}
        className="min-h-14 max-w-full grow basis-[10rem] flex-row items-center gap-2 py-2 active:opacity-70"
        style={{ paddingLeft: 12 + (isMatch ? 0 : (level - 1) * INDENT) }}
      >
        <Icon glyph={unfolds ? chevron : MapPin} size={18} />
        <Box className="flex-1 gap-0.5">
          <Text weight={unfolds ? 'semibold' : 'regular'} tone={isHidden ? 'muted' : 'ink'}>
            {name}
          </Text>
          {isMatch && node.parent && (
            <Text size="secondary" tone="muted">
              {joinPath(pathOf(node.parent))}
            </Text>
          )}
          {archived && <Badge label={t('manage.archived')} tint="soft" />}
        </Box>
      </Tappable>
      {onAddInside && !isHidden && (
        <IconButton
          look="plain"
          icon={Plus}
          label={t('sites.addInside', { name })}
          onPress={() => onAddInside(node)}
        />
      )}
      <IconButton
        look="plain"
        icon={Pencil}
        label={t('manage.edit', { name })}
        onPress={() => onEdit(node)}
      />
    </Box>
  );
});
