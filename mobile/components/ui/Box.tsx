import type { JSXElementConstructor, ReactNode } from 'react';
import { View } from 'react-native';

export interface BoxProps {
  className?: string;
  children?: ReactNode;
  role?: 'alert' | 'status' | 'radiogroup' | 'list' | 'listitem';
  'aria-label'?: string;
  'aria-live'?: 'polite';
  'aria-hidden'?: boolean;
}

/** A view that only lays out its children. Use `View` for a ref, a style or events. */
export const Box: JSXElementConstructor<BoxProps> = View;
