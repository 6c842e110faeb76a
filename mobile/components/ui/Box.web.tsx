import type { ReactNode } from 'react';
import '@/theme/bareTags.css';
import type { BoxProps } from './Box';

// Each prop is named, because a list hands its empty state a style that a div can't take.
export function Box({ className = '', children, role, ...aria }: BoxProps): ReactNode {
  return (
    <div
      className={`bare-box ${className}`}
      role={role}
      aria-label={aria['aria-label']}
      aria-live={aria['aria-live']}
      aria-hidden={aria['aria-hidden']}
    >
      {children}
    </div>
  );
}
