import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/contexts/AppearanceContext';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  filled: { box: 'bg-action', tone: 'white' },
  destructive: { box: 'bg-destructive', tone: 'white' },
  quiet: { box: 'bg-quiet border border-line', tone: 'ink' },
  warning: { box: 'bg-quiet border border-line', tone: 'red' },
  link: { box: '', tone: 'blue' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** The screen's main action, 56 high. */
  isMain?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  isMain,
  isBusy,
  isDisabled,
  look = isMain ? 'filled' : 'quiet',
  className = '',
}: ButtonProps): ReactNode {
  const { box, tone } = LOOKS[look];
  const palette = usePalette();
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${isMain ? 'min-h-14' : 'min-h-12'} ${isDisabled ? 'opacity-60' : ''} ${box} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

const ROUND_LOOKS = {
  filled: { box: 'bg-action', tone: 'white' },
  quiet: { box: 'bg-line', tone: 'ink' },
  plain: { box: '', tone: 'soft' },
  overPhoto: { box: 'bg-scrim', tone: 'white' },
} as const;

export interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress(): void;
  look?: keyof typeof ROUND_LOOKS;
  isMain?: boolean;
  isBusy?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  look = 'quiet',
  isMain,
  isBusy,
  isOn,
}: IconButtonProps): ReactNode {
  const { box, tone } = ROUND_LOOKS[look];
  const palette = usePalette();
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-70 ${isMain ? 'min-h-14 w-16 rounded-card' : 'h-12 w-12 rounded-full'} ${box}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <Icon glyph={icon} size={24} tone={tone} />
      )}
    </Tappable>
  );
}
