import type { Config } from 'tailwindcss';
import { PALETTES } from './theme/palette';

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24, 32, 40];

const VARIABLE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

const fontStack = (name: string): string[] =>
  process.env.NATIVEWIND_OS === 'web' || !process.env.NATIVEWIND_OS
    ? [name, 'system-ui', 'sans-serif']
    : [name];

export default {
  content: { relative: true, files: ['./{app,components,contexts}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  // Unused, as colours are variables. With `media`, NativeWind throws in the web's development mode.
  darkMode: 'class',
  corePlugins: {
    fontWeight: false,
    // Unused, and together they set some fifty variables on every element.
    ...Object.fromEntries(VARIABLE_PLUGINS.map((plugin) => [plugin, false])),
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    // Space is in pixels and type in rem, so that large text does not also widen the margins.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: {
      title: ['1.75rem', '2.125rem'],
      section: ['1.125rem', '1.5rem'],
      body: ['1rem', '1.375rem'],
      secondary: ['0.875rem', '1.25rem'],
      caption: ['0.75rem', '1rem'],
    },
    borderRadius: { card: '12px', group: '16px', sheet: '20px', full: '9999px' },
    extend: {
      fontFamily: {
        regular: fontStack('Inter_400Regular'),
        medium: fontStack('Inter_500Medium'),
        semibold: fontStack('Inter_600SemiBold'),
        bold: fontStack('Inter_700Bold'),
      },
      maxWidth: { column: '640px', dialog: '400px' },
    },
  },
} satisfies Config;
