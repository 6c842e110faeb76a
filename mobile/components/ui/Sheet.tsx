import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/contexts/WordingContext';
import { Box } from './Box';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Footer } from './Screen';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Keeps its height while a list inside it is searched. */
  isTall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, isTall, footer, children }: SheetProps): ReactNode {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="items-center justify-end">
      <Box
        className={`w-full max-w-column shrink overflow-hidden rounded-t-sheet bg-card ${isTall ? 'flex-1' : ''}`}
        style={{ marginTop: top + 56, paddingBottom: bottom }}
      >
        <Box className="flex-row items-center gap-2 py-2 pl-5 pr-2">
          <Heading numberOfLines={2} className="flex-1">
            {title}
          </Heading>
          <IconButton label={t('common.close')} icon={X} look="plain" onPress={onClose} />
        </Box>
        {children}
        {footer && <Footer>{footer}</Footer>}
      </Box>
    </Overlay>
  );
}
