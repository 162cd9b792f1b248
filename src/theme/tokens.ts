import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  tile: 12,
  control: 14,
  card: 16,
  stat: 18,
  hero: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  pill: 36,
  tile: 38,
  icon: 18,
  input: 52,
  button: 48,
  largeButton: 56,
  /** Keeps forms and sheets readable on a tablet. */
  maxContentWidth: 640,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.2)';

export const typography = {
  hero: { fontSize: 38, lineHeight: 44, fontWeight: '900', letterSpacing: -1 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.6 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  input: { fontSize: 16, fontWeight: '500' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  hint: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '800' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
