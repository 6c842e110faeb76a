import type { ReactNode, Ref } from 'react';
import '@/theme/bareTags.css';
import type { BoxProps } from './Box';

export function Box({ className = '', ref, ...props }: BoxProps): ReactNode {
  return <div ref={ref as Ref<HTMLDivElement>} className={`bare-box ${className}`} {...props} />;
}
