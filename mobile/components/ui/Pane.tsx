import type { ReactNode } from 'react';
import { Box } from './Box';

export interface PaneProps {
  isShown: boolean;
  children: ReactNode;
}

/** One of several contents that take turns filling a `relative` box. */
export function Pane({ isShown, children }: PaneProps): ReactNode {
  return <Box className={isShown ? 'flex-1' : 'hidden'}>{children}</Box>;
}
