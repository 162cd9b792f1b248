import { VolumeX, WifiOff } from 'lucide-preact';
import { useEffect, useMemo } from 'preact/hooks';
import {
  createCallAnnouncer,
  selectFeaturedQueue,
  type TvSnapshot,
} from '../../../../common/display';
import { formatTime } from '../../../../common/format';
import { BrandLogo } from '../../components/BrandHeader';
import { getToneClass } from '../../components/tone';
import type { LiveDisplay } from '../../display/DisplayPage';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { language } from '../../i18n/language';
import { useTheme } from '../../theme/useTheme';
import { CurrentCall } from './CurrentCall';
import { JoinCard } from './JoinCard';
import { Bookings, NextTickets, RecentCalls } from './Lists';
import { messages } from './messages';
import { SOUND_OUTPUT } from './sound';
import styles from './TvPanel.module.css';
import { useServerClock } from './useServerClock';

interface TvPanelProps extends LiveDisplay<TvSnapshot> {
  isSoundEnabled: boolean;
}

export function TvPanel({ snapshot, isStale, isSoundEnabled }: TvPanelProps) {
  const { business } = snapshot;
  const nowMs = useServerClock(snapshot.serverTime);
  const queue = selectFeaturedQueue(snapshot.queues, nowMs);
  const announcer = useMemo(() => createCallAnnouncer(SOUND_OUTPUT, language), []);
  useEffect(() => announcer.announceCalls(snapshot), [announcer, snapshot]);
  useEffect(() => announcer.stop, [announcer]);
  useTheme(business.colorHex, 'dark');
  useDocumentTitle(`${messages.title} · ${business.name}`);

  return (
    <main class={styles.panel}>
      <header class={styles.header}>
        <BrandLogo business={business} />
        <h1 class={styles.businessName}>{business.name}</h1>
        <p class={styles.clock}>{formatTime(nowMs, business.timezone)}</p>
      </header>
      <div class={styles.stage}>
        <CurrentCall snapshot={snapshot} />
        {isStale ? (
          <p class={`${styles.alert} ${getToneClass('warning')}`} role="alert">
            <WifiOff size="1.1em" />
            {messages.stale(formatTime(snapshot.serverTime, business.timezone))}
          </p>
        ) : (
          !isSoundEnabled && (
            <p class={`${styles.alert} ${getToneClass('info')}`}>
              <VolumeX size="1.1em" />
              {messages.enableSound}
            </p>
          )
        )}
      </div>
      <div class={styles.side}>
        <NextTickets snapshot={snapshot} queue={queue} />
        <Bookings snapshot={snapshot} />
      </div>
      <div class={styles.footer}>
        <RecentCalls snapshot={snapshot} />
        {queue && <JoinCard snapshot={snapshot} queue={queue} />}
      </div>
    </main>
  );
}
