import { useLayoutEffect } from 'preact/hooks';
import { type ColorScheme, createPalette } from '../../../common/palette';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

/**
 * Sets each palette role as a CSS variable: `brandTint` becomes `--brand-tint`. It uses the CSSOM
 * because the Content Security Policy forbids inline styles.
 */
export function applyTheme(brandColor: string, fixedScheme?: ColorScheme): void {
  const scheme = fixedScheme ?? (darkSchemeQuery.matches ? 'dark' : 'light');
  const { headerGradient, ...palette } = createPalette(brandColor, scheme);
  const { style } = document.documentElement;
  for (const [role, color] of Object.entries(palette)) {
    if (typeof color === 'string') {
      style.setProperty(`--${role.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color);
    }
  }
  style.setProperty('--header-gradient', `linear-gradient(135deg, ${headerGradient.join(', ')})`);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', headerGradient[0]);
}

/** Themes the document with `brandColor`, in the device's colour scheme or in `fixedScheme`. */
export function useTheme(brandColor: string, fixedScheme?: ColorScheme): void {
  useLayoutEffect(() => {
    const updateTheme = () => applyTheme(brandColor, fixedScheme);
    updateTheme();
    darkSchemeQuery.addEventListener('change', updateTheme);
    return () => darkSchemeQuery.removeEventListener('change', updateTheme);
  }, [brandColor, fixedScheme]);
}
