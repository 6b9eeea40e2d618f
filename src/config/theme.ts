/** Photos and exported pictures do not follow the appearance, so neither does what lies on them. */
const FIXED = {
  accent: '#FF7F50',
  'on-accent': '#111827',
  scrim: '#000000',
  'on-scrim': '#FFFFFF',
  paper: '#FFFFFF',
  'paper-fill': '#F3F4F6',
  'paper-line': '#E5E7EB',
  'paper-ink': '#111827',
  'paper-muted': '#4B5563',
};

const LIGHT = {
  ...FIXED,
  canvas: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F9FAFB',
  'fill-strong': '#F3F4F6',
  line: '#E5E7EB',
  'line-strong': '#9CA3AF',
  ink: '#1F2937',
  muted: '#565E6C',
  primary: '#111827',
  'on-primary': '#FFFFFF',
  'accent-ink': '#B03A0E',
  'accent-soft': '#FFEDE5',
  credit: '#F59E0B',
  'credit-ink': '#7C3A0C',
  'credit-soft': '#FFF7E0',
  'credit-line': '#FBDF9A',
  danger: '#B91C1C',
  'danger-soft': '#FEF2F2',
  'danger-line': '#FCA5A5',
  success: '#14713A',
  'success-soft': '#E6F7EC',
  info: '#1D4ED8',
  'info-soft': '#E8F0FE',
  fun: '#7E22CE',
  'fun-soft': '#F5EBFF',
  'wash-peach': '#FFEFD5',
  'wash-rose': '#FBDDE1',
  'wash-lilac': '#E9E9F7',
  'wash-sky': '#D9F7FE',
};

export type ColourToken = keyof typeof LIGHT;
export type Palette = Record<ColourToken, string>;
export type Scheme = 'light' | 'dark';

const DARK: Palette = {
  ...FIXED,
  canvas: '#101216',
  surface: '#1A1D23',
  fill: '#1F232A',
  'fill-strong': '#292E37',
  line: '#343A45',
  'line-strong': '#6B7280',
  ink: '#F3F4F6',
  muted: '#A9B0BC',
  primary: '#F9FAFB',
  'on-primary': '#111827',
  'accent-ink': '#FFA07D',
  'accent-soft': '#3A2219',
  credit: '#FBBF24',
  'credit-ink': '#FDE3A7',
  'credit-soft': '#2E2410',
  'credit-line': '#5C4718',
  danger: '#FCA5A5',
  'danger-soft': '#341719',
  'danger-line': '#7F2A2A',
  success: '#7EDFA3',
  'success-soft': '#12301E',
  info: '#9DC0FD',
  'info-soft': '#17263F',
  fun: '#D8B4FE',
  'fun-soft': '#2E1C42',
  'wash-peach': '#33271A',
  'wash-rose': '#361F28',
  'wash-lilac': '#22223A',
  'wash-sky': '#142B35',
};

export const PALETTES: Record<Scheme, Palette> = { light: LIGHT, dark: DARK };

export const GUTTER = 16;
export const COLUMN_GAP = 12;
export const MAX_APP_WIDTH = 640;
