import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAdapters } from '../../adapters';
import { selectPreferences } from '../../features/preferences';
import { useAccount } from '../../hooks/useAccount';
import { getDeviceLanguage, i18n } from '../../i18n';
import { useAppSelector } from '../../store';
import { ThemeProvider } from '../../theme';

/** Applies the theme and language preferences and the business's colour, then hides the splash. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { splashScreen } = useAdapters();
  const theme = useAppSelector((state) => selectPreferences(state).theme);
  const language = useAppSelector((state) => selectPreferences(state).language);
  const { business } = useAccount();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;

  useLayoutEffect(() => {
    i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  }, [language]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider scheme={scheme} brandColor={business?.colorHex}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
