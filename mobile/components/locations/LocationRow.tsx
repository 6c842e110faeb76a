import { joinPath, pathOf, type TreeNode } from '@janitorial/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useWording } from '@/contexts/WordingContext';
import { CutAtStart } from './CutAtStart';

interface LocationRowProps {
  node: TreeNode;
  isChosen: boolean;
  onChoose(node: TreeNode): void;
  /** While browsing, a branch opens. Without this the row shows its path, and any node is chosen. */
  onOpen?(node: TreeNode): void;
  icon?: Glyph;
}

export const LocationRow = memo(function LocationRow({
  node,
  isChosen,
  onChoose,
  onOpen,
  icon = MapPin,
}: LocationRowProps): ReactNode {
  const { t } = useWording();
  const { name } = node.location;
  const count = node.children.length;

  if (onOpen && count > 0) {
    return (
      <Row
        icon={icon}
        title={name}
        subtitle={t('locations.inside', { count })}
        isChosen={isChosen}
        leadsOn
        onPress={() => onOpen(node)}
      />
    );
  }
  const path = !onOpen && node.parent && (
    <View className="flex-row">
      <CutAtStart size="secondary" tone="muted">
        {joinPath(pathOf(node))}
      </CutAtStart>
    </View>
  );
  return (
    <Row
      icon={icon}
      title={name}
      subtitle={path}
      isChosen={isChosen}
      onPress={() => onChoose(node)}
    />
  );
});
