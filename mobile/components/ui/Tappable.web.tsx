import type { ReactNode } from 'react';
import '@/theme/bareTags.css';
import type { TappableProps } from './Tappable';

// Pressable draws again on every hover, press and focus, which the browser shows by itself.
export function Tappable({ className, onPress, ...props }: TappableProps): ReactNode {
  return (
    <button
      type="button"
      className={`bare-box bare-button ${className}`}
      onClick={onPress}
      {...props}
    />
  );
}
