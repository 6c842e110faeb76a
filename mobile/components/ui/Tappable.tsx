import type { JSXElementConstructor, ReactNode } from 'react';
import { Pressable } from 'react-native';

export interface TappableProps {
  role: 'button' | 'radio' | 'checkbox' | 'switch';
  /** May be handed the platform's event, which it must not use. */
  onPress(): void;
  className: string;
  children: ReactNode;
  disabled?: boolean;
  style?: { paddingLeft: number };
  'aria-label'?: string;
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  'aria-busy'?: boolean;
}

/** A box that is a control. `active:` classes give its pressed look. */
export const Tappable: JSXElementConstructor<TappableProps> = Pressable;
