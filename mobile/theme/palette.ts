// Every colour of the app. Class names and icons both read from here.
const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  line: '#E5E7EB',
  ink: '#111827',
  muted: '#6B7280',
  /** Secondary text on a quiet fill, where `muted` would fall below 4.5:1. */
  soft: '#4B5563',
  primary: '#2563EB',
  action: '#2563EB',
  destructive: '#DC2626',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#00000080',
  violet: '#6D28D9',
  'violet-tint': '#EDE9FE',
  indigo: '#4338CA',
  'indigo-tint': '#E0E7FF',
  blue: '#1D4ED8',
  'blue-tint': '#DBEAFE',
  amber: '#92400E',
  'amber-tint': '#FEF3C7',
  green: '#047857',
  'green-tint': '#D1FAE5',
  red: '#B91C1C',
  'red-tint': '#FEE2E2',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#111827',
  card: '#1F2937',
  quiet: '#374151',
  line: '#374151',
  ink: '#F9FAFB',
  muted: '#9CA3AF',
  soft: '#D1D5DB',
  primary: '#3B82F6',
  scrim: '#000000A6',
  violet: '#C4B5FD',
  'violet-tint': '#35305E',
  indigo: '#A5B4FC',
  'indigo-tint': '#2D355C',
  blue: '#93C5FD',
  'blue-tint': '#253B5D',
  amber: '#FCD34D',
  'amber-tint': '#4A402E',
  green: '#6EE7B7',
  'green-tint': '#1C4646',
  red: '#FCA5A5',
  'red-tint': '#492E3A',
};

export const PALETTES = { light, dark };

/** The stripe of a case's card, the same in both themes. */
export const STATUS_ACCENTS = {
  open: '#8B5CF6',
  accepted: '#6366F1',
  planned: '#3B82F6',
  in_progress: '#F59E0B',
  on_hold: '#6B7280',
  done: '#10B981',
  cancelled: '#EF4444',
};
