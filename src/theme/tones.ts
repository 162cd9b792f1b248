import type { Palette } from '../../common/palette';

/** A palette role that holds one colour. */
export type ColorRole = {
  [Role in keyof Palette]: Palette[Role] extends string ? Role : never;
}[keyof Palette];

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'booking';

/** The text role and the tinted background role of each tone. */
export const TONE_ROLES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'text', background: 'inset' },
  brand: { foreground: 'brand', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  booking: { foreground: 'booking', background: 'bookingTint' },
};
