import type { JSXElementConstructor, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

export interface BareTextProps extends Pick<
  TextProps,
  'selectable' | 'maxFontSizeMultiplier' | 'ellipsizeMode'
> {
  className?: string;
  children?: ReactNode;
  style?: { marginLeft: number };
  numberOfLines?: 1 | 2;
  role?: 'heading' | 'alert' | 'status';
  'aria-level'?: 1 | 2;
  'aria-live'?: 'assertive';
  'aria-hidden'?: boolean;
}

/** Text with no look of its own. Screens use `Text`. */
export const BareText: JSXElementConstructor<BareTextProps> = Text;
