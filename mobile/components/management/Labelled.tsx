import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';

/** A field's label, over a control that is no text field. */
export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Box className="gap-1.5">
      <Text size="secondary" weight="medium" tone="soft">
        {label}
      </Text>
      {children}
    </Box>
  );
}
