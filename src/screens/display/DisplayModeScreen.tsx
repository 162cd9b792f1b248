import CircleOff from 'lucide-react-native/icons/circle-off';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar } from 'react-native';

import type { StationSnapshot, TvSnapshot } from '../../../common/display';
import { useAdapters } from '../../adapters';
import { EmptyState, ScrollScreen } from '../../components';
import type { DisplayMode } from '../../features/displayMode';
import { ThemeProvider, useTheme } from '../../theme';
import { DISPLAY_ICONS } from './displayKinds';
import { ExitSheet } from './ExitSheet';
import { Station } from './station/Station';
import { TvPanel } from './tv/TvPanel';
import { useDisplayStream } from './useDisplayStream';

/** Keeps the screen on, and stops Android's back button from closing the app. */
function useKioskBehavior(): void {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    keepAwake.activate();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      subscription.remove();
      keepAwake.deactivate();
    };
  }, [keepAwake]);
}

/** The whole app while it is a TV panel or a station. No staff screen or listener is mounted. */
export function DisplayModeScreen({ mode: { kind, token } }: { mode: DisplayMode }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { snapshot, status, refusalStatus } = useDisplayStream<TvSnapshot | StationSnapshot>(token);
  const [isExiting, setIsExiting] = useState(false);
  const openExitSheet = () => setIsExiting(true);
  const closeExitSheet = useCallback(() => setIsExiting(false), []);
  const isStale = status === 'disconnected';
  useKioskBehavior();

  function getNotice() {
    const message = t('display.states.unavailableMessage');
    if (refusalStatus === 401) {
      return { icon: Unplug, title: t('display.states.revoked'), message };
    }
    if (refusalStatus === 402) {
      return { icon: CircleOff, title: t('display.states.unavailable'), message };
    }
    return isStale
      ? {
          icon: WifiOff,
          title: t('display.states.offline'),
          message: t('display.states.offlineMessage'),
        }
      : { icon: DISPLAY_ICONS[kind], title: t('display.states.connecting') };
  }

  function renderContent() {
    if (!snapshot || refusalStatus === 401 || refusalStatus === 402) {
      const action = { label: t('display.exit.title'), icon: Lock, onPress: openExitSheet };
      return (
        <ScrollScreen header={null}>
          <EmptyState {...getNotice()} action={action} />
        </ScrollScreen>
      );
    }
    return 'currentCall' in snapshot ? (
      <TvPanel snapshot={snapshot} isStale={isStale} onExit={openExitSheet} />
    ) : (
      <Station snapshot={snapshot} isStale={isStale} token={token} onExit={openExitSheet} />
    );
  }

  return (
    <ThemeProvider
      scheme={kind === 'tv' ? 'dark' : scheme}
      brandColor={snapshot?.business.colorHex}
    >
      <StatusBar hidden />
      {renderContent()}
      {isExiting && <ExitSheet onClose={closeExitSheet} />}
    </ThemeProvider>
  );
}
