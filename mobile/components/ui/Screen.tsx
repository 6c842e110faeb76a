import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/contexts/WordingContext';
import { Box } from './Box';
import { IconButton } from './Button';
import { KeyboardRoom } from './KeyboardRoom';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  hasBack?: boolean;
  /** Round icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <Box className="gap-2 border-t border-line px-5 py-3">{children}</Box>;
}

/** The frame of every screen. Its child is a `Scroller` or a list. */
export function Screen({ title, hasBack, actions, footer, children }: ScreenProps): ReactNode {
  const { t } = useWording();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Box
      role="main"
      className="flex-1 bg-page"
      style={{ paddingBottom: isAboveTabs ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardRoom>
        <Box className="w-full max-w-column flex-1 self-center" style={{ paddingTop: top }}>
          {title && (
            <Box className="min-h-16 flex-row items-center gap-3 px-5 py-2">
              {hasBack && <IconButton label={t('common.back')} icon={ArrowLeft} onPress={goBack} />}
              <Text
                role="heading"
                aria-level={1}
                size="title"
                maxFontSizeMultiplier={1.3}
                className="flex-1 web:text-[min(1.75rem,9vw)] web:leading-tight"
              >
                {title}
              </Text>
              {actions}
            </Box>
          )}
          <Box className="flex-1">{children}</Box>
          {footer && <Footer>{footer}</Footer>}
        </Box>
      </KeyboardRoom>
    </Box>
  );
}
