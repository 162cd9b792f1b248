import { type ComponentChild, render } from 'preact';
import { DEFAULT_BRAND_COLOR } from '../../common/palette';
import { language } from './i18n/language';
import { applyTheme } from './theme/useTheme';
import './theme/base.css';

/** Starts a page. Each `pages/<name>/main.tsx` calls it once. */
export function renderPage(page: ComponentChild): void {
  document.documentElement.lang = language;
  applyTheme(DEFAULT_BRAND_COLOR);
  render(page, document.body);
}

/** Returns the slug or token of a page URL such as `/q/{slug}` or `/t/{notifyToken}`. */
export function getPathParameter(): string {
  return location.pathname.split('/')[2] ?? '';
}
