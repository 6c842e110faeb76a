import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useWording } from '@/contexts/WordingContext';
import type { FailureCode } from '@/services/api/failure';
import { TINTS, type Tint } from './Badge';
import { Box } from './Box';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface NoticeProps {
  message: string;
  detail?: string;
  icon: Glyph;
  tint: Tint;
  action?: { label: string; onPress(): void };
}

/** A tinted band that tells of a state. A red one interrupts a screen reader. */
export function Notice({ message, detail, icon, tint, action }: NoticeProps): ReactNode {
  return (
    <Box
      role={tint === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      className={`min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-card px-3 ${TINTS[tint]}`}
    >
      <Box className="max-w-full grow basis-40 flex-row items-center gap-2 py-2">
        <Icon glyph={icon} size={18} tone={tint} />
        <Box className="flex-1">
          <Text size="secondary" weight="medium" tone={tint}>
            {message}
          </Text>
          {detail && (
            <Text size="secondary" tone={tint}>
              {detail}
            </Text>
          )}
        </Box>
      </Box>
      {action && (
        <Tappable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 max-w-full justify-center px-1 active:opacity-70"
        >
          <Text size="secondary" weight="bold" tone={tint} className="underline">
            {action.label}
          </Text>
        </Tappable>
      )}
    </Box>
  );
}

export function FailureNotice({
  failure,
  onRetry,
}: {
  failure: FailureCode | null;
  onRetry?(): void;
}): ReactNode {
  const { t, describeFailure } = useWording();
  if (!failure) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice icon={CircleAlert} tint="red" message={describeFailure(failure)} action={action} />
  );
}
