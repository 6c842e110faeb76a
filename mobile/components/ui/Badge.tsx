import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export const TINTS = {
  violet: 'bg-violet-tint',
  indigo: 'bg-indigo-tint',
  blue: 'bg-blue-tint',
  amber: 'bg-amber-tint',
  green: 'bg-green-tint',
  red: 'bg-red-tint',
  soft: 'bg-quiet',
};

export type Tint = keyof typeof TINTS;

export function Badge({
  label,
  icon,
  tint,
}: {
  label: string;
  icon?: Glyph;
  tint: Tint;
}): ReactNode {
  return (
    <Box
      className={`max-w-full flex-row items-center gap-1 self-start rounded-sheet px-2 py-1 ${TINTS[tint]}`}
    >
      {icon && <Icon glyph={icon} size={14} tone={tint} />}
      <Text size="caption" weight="semibold" tone={tint} className="shrink">
        {label}
      </Text>
    </Box>
  );
}
