import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';

/** One line that loses its start when it is too long. */
export function CutAtStart(props: TextProps): ReactNode {
  return <Text numberOfLines={1} ellipsizeMode="head" className="shrink" {...props} />;
}
