import { useEffect, useRef, type ReactNode } from 'react';
import type { PaneProps } from './Pane';

/** A hidden pane keeps its style and layout, so showing it costs only what changed in it. */
export function Pane({ isShown, children }: PaneProps): ReactNode {
  const content = useRef<HTMLDivElement>(null);
  // Measuring lays it out for the first time.
  useEffect(() => void content.current?.getBoundingClientRect(), []);
  return (
    <div
      aria-hidden={!isShown}
      className={`absolute inset-0 bg-card [contain:strict] ${isShown ? 'z-10' : '[content-visibility:hidden]'}`}
    >
      <div ref={content} className="bare-box h-full">
        {children}
      </div>
    </div>
  );
}
