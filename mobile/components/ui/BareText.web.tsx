import type { ReactNode } from 'react';
import '@/theme/bareTags.css';
import type { BareTextProps } from './BareText';

const CUTS = { 1: 'bare-one-line', 2: 'bare-two-lines' };

export function BareText({
  className = '',
  numberOfLines,
  'aria-level': level,
  // Only a phone reads these three.
  selectable,
  maxFontSizeMultiplier,
  ellipsizeMode,
  ...props
}: BareTextProps): ReactNode {
  const Tag = level ? (`h${level}` as const) : 'span';
  const cut = numberOfLines ? CUTS[numberOfLines] : '';
  return <Tag dir="auto" className={`bare-text ${cut} ${className}`} {...props} />;
}
