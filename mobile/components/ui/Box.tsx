import type { JSXElementConstructor, ReactNode, Ref } from 'react';
import { View } from 'react-native';

type Spacing = 'marginTop' | `padding${'Top' | 'Bottom' | 'Left' | 'Right'}`;

export interface BoxProps {
  className?: string;
  children?: ReactNode;
  style?: { [Side in Spacing]?: number } & { backgroundColor?: string };
  ref?: Ref<View>;
  role?: 'main' | 'alert' | 'status' | 'radiogroup' | 'list' | 'listitem';
  'aria-label'?: string;
  'aria-live'?: 'polite';
  'aria-hidden'?: boolean;
}

/** A view that only lays out its children. Use `View` for events, and where a list adds a style. */
export const Box: JSXElementConstructor<BoxProps> = View;
