import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/contexts/WordingContext';
import { Box } from './Box';
import { IconButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text, type TextTone } from './Text';

// A toast sits below the header, so that it never covers Back.
const HEADER_HEIGHT = 64;

export interface ToastContent {
  title: string;
  body?: string;
  icon: Glyph;
  tone?: TextTone;
  onPress?(): void;
}

export function Toast({
  title,
  body,
  icon,
  tone = 'blue',
  onPress,
  onClose,
}: ToastContent & { onClose(): void }): ReactNode {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-3"
      style={{ top: top + HEADER_HEIGHT }}
    >
      <View
        role="alert"
        className="w-full max-w-column flex-row items-center rounded-group border-2 border-primary bg-card pr-1"
        style={{ boxShadow: '0 4px 16px #00000040' }}
      >
        <Tappable
          role="button"
          onPress={() => {
            onClose();
            onPress?.();
          }}
          className="min-h-14 flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
        >
          <Icon glyph={icon} size={24} tone={tone} />
          <Box className="flex-1">
            <Text weight="semibold">{title}</Text>
            {body && (
              <Text size="secondary" tone="muted">
                {body}
              </Text>
            )}
          </Box>
        </Tappable>
        <IconButton label={t('common.close')} icon={X} look="plain" onPress={onClose} />
      </View>
    </View>
  );
}
