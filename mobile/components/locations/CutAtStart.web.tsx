import type { ReactNode } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';

/** Browsers cut only at a line's end, which in a right-to-left box is on the left. */
export function CutAtStart({ children, ...props }: TextProps): ReactNode {
  return (
    <Text numberOfLines={1} className="shrink text-left [direction:rtl]" {...props}>
      <bdi>{children}</bdi>
    </Text>
  );
}
