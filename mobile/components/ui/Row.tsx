import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text, type TextTone } from './Text';

export interface RowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: Glyph;
  tone?: TextTone;
  onPress?(): void;
  /** For a screen reader, where the row's words don't say what a tap does. */
  label?: string;
  /** Draws a chevron. */
  leadsOn?: boolean;
  /** Draws a check. */
  isChosen?: boolean;
  /** Choices that stay on screen have a checked state; a row that closes its sheet is a button. */
  role?: 'button' | 'radio' | 'checkbox';
  trailing?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  label,
  leadsOn,
  isChosen,
  role = 'button',
  trailing,
}: RowProps): ReactNode {
  const box = 'min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2';
  const content = (
    <>
      {icon && <Icon glyph={icon} tone={tone ?? (isChosen ? 'primary' : 'muted')} />}
      <Box className="flex-1 web:block">
        <Text weight="medium" tone={tone ?? (isChosen ? 'blue' : 'ink')}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text size="secondary" tone="muted">
                {subtitle}
              </Text>
            )
          : subtitle}
      </Box>
      {trailing}
      {isChosen && <Icon glyph={Check} tone="primary" />}
      {leadsOn && <Icon glyph={ChevronRight} />}
    </>
  );
  if (!onPress) return <Box className={box}>{content}</Box>;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isChosen)}
      onPress={() => onPress()}
      className={`${box} active:bg-quiet`}
    >
      {content}
    </Tappable>
  );
}
