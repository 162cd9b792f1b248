import { darken, getContrast, lighten, mix, toHex } from 'color2k';

export type ColorScheme = 'light' | 'dark';

export const DEFAULT_BRAND_COLOR = '#c2410c';

/** The WCAG AA ratio for body text. */
const MIN_TEXT_CONTRAST = 4.5;
/** From this ratio against `NEAR_BLACK`, a header keeps its colour and takes dark text. */
const LIGHT_HEADER_CONTRAST = 7;
const LIGHTNESS_STEP = 0.01;
const WHITE = '#ffffff';
const NEAR_BLACK = '#111827';

const LIGHT_COLORS = {
  page: '#f8fafc',
  card: WHITE,
  inset: '#f1f5f9',
  border: '#e5e7eb',
  borderStrong: '#8591a3',
  text: NEAR_BLACK,
  textSecondary: '#5b6472',
  /** Text on a solid fill of brand, success, warning, danger, info or booking. */
  onSolid: WHITE,
  success: '#157a3a',
  successTint: '#e7f8ee',
  warning: '#92400e',
  warningTint: '#fef3d7',
  danger: '#c81e1e',
  dangerTint: '#fdecec',
  info: '#1d4ed8',
  infoTint: '#e8f0fe',
  booking: '#6d28d9',
  bookingTint: '#f2ebfe',
  scrim: '#0b1120',
  /** The switch thumb, and the ground of a logo or QR code, in both schemes. */
  white: WHITE,
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  page: '#0b1120',
  card: '#151d2c',
  inset: '#243044',
  border: '#2b3648',
  borderStrong: '#64748b',
  text: '#f1f5f9',
  textSecondary: '#9aa8bc',
  onSolid: '#0b1120',
  success: '#4ade80',
  successTint: '#12301f',
  warning: '#fbbf24',
  warningTint: '#33270c',
  danger: '#f87171',
  dangerTint: '#3a1a1e',
  info: '#7cb4fb',
  infoTint: '#152544',
  booking: '#c4a7fb',
  bookingTint: '#2a1f4a',
  scrim: '#000000',
  white: WHITE,
};

interface HeaderColors {
  headerGradient: readonly [string, string, string];
  onHeader: string;
  /** A translucent fill for controls on the gradient. It only raises the contrast of `onHeader`. */
  headerControl: string;
  /** Text on a fill of `onHeader`, such as the selected tab. */
  headerAccent: string;
  isHeaderLight: boolean;
}

export type Palette = typeof LIGHT_COLORS &
  HeaderColors & {
    /** Readable as text on page, card, inset and `brandTint`, and as a fill under `onSolid`. */
    brand: string;
    brandTint: string;
    /** Between `brandTint` and `brand`, for chart bars. Not a ground for text. */
    brandMuted: string;
  };

/** Applies `adjust` in growing steps until `color` has `minContrast` against every background. */
function ensureContrast(
  color: string,
  backgrounds: string[],
  adjust: typeof darken,
  minContrast = MIN_TEXT_CONTRAST,
): string {
  const isReadable = (candidate: string) =>
    backgrounds.every((background) => getContrast(candidate, background) >= minContrast);
  let result = toHex(color);
  for (let amount = LIGHTNESS_STEP; amount <= 1 && !isReadable(result); amount += LIGHTNESS_STEP) {
    result = toHex(adjust(color, amount));
  }
  return result;
}

function mixToHex(color: string, otherColor: string, weight: number): string {
  return toHex(mix(color, otherColor, weight));
}

function createHeaderColors(brandColor: string): HeaderColors {
  const isHeaderLight = getContrast(brandColor, NEAR_BLACK) >= LIGHT_HEADER_CONTRAST;
  const start = isHeaderLight ? toHex(brandColor) : ensureContrast(brandColor, [WHITE], darken);
  const shadeWeight = isHeaderLight ? 0.07 : 0.18;
  const middle = mixToHex(start, '#000000', shadeWeight);
  return {
    headerGradient: [start, middle, mixToHex(start, '#000000', shadeWeight * 2)],
    onHeader: isHeaderLight ? NEAR_BLACK : WHITE,
    headerControl: isHeaderLight ? 'rgba(255, 255, 255, 0.45)' : 'rgba(0, 0, 0, 0.24)',
    headerAccent: middle,
    isHeaderLight,
  };
}

/** Derives every colour role from `brandColor` (`#rrggbb`), with text contrast of 4.5:1 or more. */
export function createPalette(brandColor: string, scheme: ColorScheme): Palette {
  const isDark = scheme === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const adjust = isDark ? lighten : darken;
  const visibleColor = ensureContrast(brandColor, [colors.card], adjust, isDark ? 7 : 1.5);
  // A dark tint starts from a neutral: the blue of the dark card would turn a warm colour grey.
  const brandTint = isDark
    ? mixToHex('#0f0f0f', visibleColor, 0.18)
    : mixToHex(WHITE, visibleColor, 0.08);
  const brand = ensureContrast(visibleColor, [colors.inset, brandTint], adjust);
  return {
    ...colors,
    ...createHeaderColors(brandColor),
    brand,
    brandTint,
    brandMuted: mixToHex(colors.card, brand, 0.32),
  };
}
