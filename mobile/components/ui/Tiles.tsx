import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Tile<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  isAlarming?: boolean;
}

interface TilesProps<Value> {
  label: string;
  tiles: Tile<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const LOOKS = {
  idle: { box: 'border-line bg-page', tone: 'soft' },
  chosen: { box: 'border-primary bg-blue-tint', tone: 'blue' },
  alarming: { box: 'border-red bg-red-tint', tone: 'red' },
} as const;

/** One choice of a few, side by side. */
export function Tiles<Value extends string>({
  label,
  tiles,
  value,
  onChange,
}: TilesProps<Value>): ReactNode {
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {tiles.map((tile) => {
        const isChosen = tile.value === value;
        const { box, tone } = LOOKS[isChosen ? (tile.isAlarming ? 'alarming' : 'chosen') : 'idle'];
        return (
          <Tappable
            key={tile.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(tile.value)}
            className={`min-h-14 min-w-20 max-w-full grow items-center justify-center gap-0.5 rounded-card border-2 p-2 active:opacity-70 ${box}`}
          >
            {tile.icon && <Icon glyph={tile.icon} tone={tone} />}
            <Text size="secondary" weight={isChosen ? 'semibold' : 'medium'} tone={tone}>
              {tile.label}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}
