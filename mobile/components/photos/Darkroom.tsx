import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';

interface DarkroomProps {
  title: string;
  onClose(): void;
  corner?: ReactNode;
  controls?: ReactNode;
  children: ReactNode;
}

/** The black, full-screen frame of the camera and the viewer. It goes inside an `Overlay`. */
export function Darkroom({ title, onClose, corner, controls, children }: DarkroomProps): ReactNode {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Box className="flex-row items-center gap-2 p-2">
        <IconButton label={t('common.close')} icon={X} look="overPhoto" onPress={onClose} />
        <Text role="heading" aria-level={2} tone="white" weight="semibold" className="flex-1">
          {title}
        </Text>
        {corner}
      </Box>
      <Box className="relative flex-1 overflow-hidden">{children}</Box>
      <Box className="min-h-16 flex-row flex-wrap items-center justify-evenly gap-2 p-4">
        {controls}
      </Box>
    </View>
  );
}
