import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  onPress(): void;
  isChosen?: boolean;
  icon?: Glyph;
  /** The chip opens a sheet of choices, and is no choice itself. */
  opensSheet?: boolean;
}

export function Chip({ label, onPress, isChosen = false, icon, opensSheet }: ChipProps): ReactNode {
  const tone = isChosen ? 'white' : 'soft';
  return (
    // The target is taller than the pill that is drawn.
    <Tappable
      role={opensSheet ? 'button' : 'radio'}
      aria-checked={opensSheet ? undefined : isChosen}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
    >
      <Box
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3 py-1 ${isChosen ? 'border-action bg-action' : 'border-line bg-quiet'}`}
      >
        {icon && <Icon glyph={icon} size={16} tone={tone} />}
        <Text size="secondary" weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
        {opensSheet && <Icon glyph={ChevronDown} size={16} tone={tone} />}
      </Box>
    </Tappable>
  );
}

/** Chips that scroll sideways, from edge to edge of the page. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap, for a choice inside a form. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </Box>
  );
}
