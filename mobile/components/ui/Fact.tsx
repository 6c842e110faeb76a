import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** A small icon and grey text, as in a list card. */
export function Fact({ icon, children }: { icon: Glyph; children: ReactNode }): ReactNode {
  return (
    <Box className="max-w-full flex-row items-center gap-1.5">
      <Icon glyph={icon} size={14} />
      {typeof children === 'string' ? (
        <Text size="secondary" tone="muted" className="shrink">
          {children}
        </Text>
      ) : (
        children
      )}
    </Box>
  );
}
