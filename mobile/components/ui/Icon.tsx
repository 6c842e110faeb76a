import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { usePalette } from '@/contexts/AppearanceContext';
import type { ColorName } from '@/theme/palette';

export type Glyph = LucideIcon;

const UNSHRUNK = { flexShrink: 0 };

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorName;
}

/** Decoration: the words beside an icon, or its control's label, say what it means. */
export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  tone = 'muted',
}: IconProps): ReactNode {
  return <Shape aria-hidden size={size} color={usePalette()[tone]} style={UNSHRUNK} />;
});
