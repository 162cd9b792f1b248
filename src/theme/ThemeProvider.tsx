import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';

import {
  createPalette,
  DEFAULT_BRAND_COLOR,
  type ColorScheme,
  type Palette,
} from '../../common/palette';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

function createTheme(brandColor: string, scheme: ColorScheme): Theme {
  return { scheme, colors: createPalette(brandColor, scheme) };
}

const ThemeContext = createContext(createTheme(DEFAULT_BRAND_COLOR, 'light'));

type ThemeProviderProps = PropsWithChildren<{ scheme: ColorScheme; brandColor?: string }>;

/** Nest a provider to preview another `brandColor` in part of a screen. */
export function ThemeProvider({
  scheme,
  brandColor = DEFAULT_BRAND_COLOR,
  children,
}: ThemeProviderProps) {
  const theme = useMemo(() => createTheme(brandColor, scheme), [brandColor, scheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Define `createStyles` at module level, so that it runs again only when the theme changes. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
