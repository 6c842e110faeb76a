import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Box } from './Box';
import type { ScrollerProps } from './Scroller';
import { PAGE_CONTENT } from './scrollerContent';

export function Scroller({
  children,
  className = 'grow',
  contentClassName = PAGE_CONTENT,
  ref,
}: ScrollerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  // Scrolling lays the page out at once, also when there is nowhere to go.
  const hasScrolled = useRef(false);
  useImperativeHandle(ref, () => ({
    reveal: (target) =>
      (target as Element | null)?.scrollIntoView({ block: 'nearest', behavior: 'smooth' }),
    toTop: () => hasScrolled.current && frame.current?.scrollTo(0, 0),
  }));

  return (
    <div
      ref={frame}
      tabIndex={0}
      onScroll={() => (hasScrolled.current = true)}
      className={`bare-box shrink scroll-py-10 overflow-y-auto overflow-x-hidden ${className}`}
    >
      <Box className={contentClassName}>{children}</Box>
    </div>
  );
}
