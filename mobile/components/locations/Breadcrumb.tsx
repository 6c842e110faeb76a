import { lineageOf, type TreeNode } from '@janitorial/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

interface BreadcrumbProps {
  rootName: string;
  branch: TreeNode | null;
  onOpen(branch: TreeNode | null): void;
}

export function Breadcrumb({ rootName, branch, onOpen }: BreadcrumbProps): ReactNode {
  const crumbs = [null, ...(branch ? lineageOf(branch) : [])];
  return (
    <Box className="flex-row flex-wrap items-center border-b border-line px-3">
      {crumbs.map((crumb) => (
        <Box key={crumb?.location.id ?? ''} className="max-w-full flex-row items-center">
          {crumb && <Icon glyph={ChevronRight} size={14} />}
          <Tappable
            role="button"
            onPress={() => onOpen(crumb)}
            className="min-h-12 min-w-12 shrink justify-center px-1 active:opacity-70"
          >
            <Text size="secondary" weight="semibold" tone={crumb === branch ? 'ink' : 'blue'}>
              {crumb?.location.name ?? rootName}
            </Text>
          </Tappable>
        </Box>
      ))}
    </Box>
  );
}
