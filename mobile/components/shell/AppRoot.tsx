import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Slot, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccountProvider, useAccountState } from '@/contexts/AccountContext';
import { AppearanceProvider, usePalette } from '@/contexts/AppearanceContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { WordingProvider } from '@/contexts/WordingContext';
import { createAccount, type Account } from '@/services/account/account';
import { thisDevice } from '@/services/device';
import { noteFirstScreen } from '@/services/device/firstScreen';
import { keepAppOnDevice } from '@/services/offlineShell';
import { inBackground } from '@/services/tasks';
import { loadFonts } from '@/theme/fonts';
import { PALETTES } from '@/theme/palette';
import { NoStoragePage } from './NoStoragePage';

inBackground(SplashScreen.preventAutoHideAsync());
// If they fail, the system's font is used.
const fontsSettled = loadFonts().catch(() => undefined);

function Start({ hasStartFailed }: { hasStartFailed: boolean }): ReactNode {
  const palette = usePalette();
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fontsSettled.then(() => setHasFonts(true)), []);
  const { isReady } = useAccountState();
  const isShown = (isReady || hasStartFailed) && hasFonts;
  const theme = useMemo(() => {
    const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);

  useEffect(() => {
    if (!isShown) return;
    SplashScreen.hide();
    noteFirstScreen();
    keepAppOnDevice();
  }, [isShown]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {isShown && (isReady ? <Slot /> : <NoStoragePage />)}
    </ThemeProvider>
  );
}

export function AppRoot(): ReactNode {
  const [account, setAccount] = useState<Account | null>(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  // Made in an effect, as Fast Refresh runs effects again and a stopped account stays stopped.
  useEffect(() => {
    const started = createAccount(thisDevice);
    started.start().catch(() => setHasStartFailed(true));
    setAccount(started);
    return started.stop;
  }, []);
  if (!account) return null;

  return (
    <AppearanceProvider>
      <AccountProvider account={account}>
        <WordingProvider>
          <ToastProvider>
            <Start hasStartFailed={hasStartFailed} />
          </ToastProvider>
        </WordingProvider>
      </AccountProvider>
    </AppearanceProvider>
  );
}
