import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/contexts/AppearanceContext';
import { useWording } from '@/contexts/WordingContext';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Box className="grow items-center justify-center gap-2 px-5 py-8">
      <Icon glyph={icon} size={48} />
      <Text size="section" className="text-center">
        {title}
      </Text>
      {hint && (
        <Text size="secondary" tone="muted" className="text-center">
          {hint}
        </Text>
      )}
      {action && <Button look="filled" className="mt-3" {...action} />}
    </Box>
  );
}

export function Spinner(): ReactNode {
  const { t } = useWording();
  return (
    <Box className="grow items-center justify-center p-4">
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().primary} />
    </Box>
  );
}
