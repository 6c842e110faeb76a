import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/theme/palette';

const AppearanceContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(AppearanceContext);
}

const variablesOf = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])));
const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** Gives its children the system's theme. A modal needs its own, as the web draws it outside the app. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AppearanceContext value={PALETTES[scheme]}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </AppearanceContext>
  );
}
