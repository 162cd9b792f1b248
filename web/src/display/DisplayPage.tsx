import { CircleOff, WifiOff } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useEffect } from 'preact/hooks';
import type { DisplayKind } from '../../../common/display';
import { API_BASE_PATH } from '../api/client';
import { useEventStream } from '../hooks/useEventStream';
import { commonMessages } from '../i18n/commonMessages';
import { DisplayNotice } from './DisplayNotice';
import styles from './DisplayNotice.module.css';
import { displayMessages } from './messages';
import { useDisplayToken } from './useDisplayToken';
import { usePairing } from './usePairing';
import { useWakeLock } from './useWakeLock';

export interface LiveDisplay<Snapshot> {
  snapshot: Snapshot;
  /** True while the stream is down, so that `snapshot` may be out of date. */
  isStale: boolean;
  token: string;
}

interface DisplayPageProps<Snapshot> {
  kind: DisplayKind;
  children(display: LiveDisplay<Snapshot>): ComponentChildren;
}

function ConnectionNotice({ hasFailed }: { hasFailed: boolean }) {
  return hasFailed ? (
    <DisplayNotice
      icon={WifiOff}
      title={commonMessages.offline}
      text={displayMessages.offlineText}
    />
  ) : (
    <DisplayNotice title={displayMessages.connecting} />
  );
}

function PairingNotice({ kind, onPaired }: { kind: DisplayKind; onPaired(token: string): void }) {
  const { userCode, hasFailed } = usePairing(kind, onPaired);
  if (!userCode) {
    return <ConnectionNotice hasFailed={hasFailed} />;
  }
  return (
    <DisplayNotice title={displayMessages.pairingTitles[kind]} text={displayMessages.codeRenews}>
      <p class={styles.code} role="status">
        {userCode}
      </p>
      <ol class={styles.steps}>
        {displayMessages.pairingSteps.map((step) => (
          <li key={step}>{step}</li>
        ))}
      </ol>
    </DisplayNotice>
  );
}

/** Pairs the browser and follows its stream. Every state recovers with nobody at the screen. */
export function DisplayPage<Snapshot>({ kind, children }: DisplayPageProps<Snapshot>) {
  const [token, setToken] = useDisplayToken(kind);
  const { snapshot, status, refusalStatus } = useEventStream<Snapshot>(
    token ? `${API_BASE_PATH}/business/events` : undefined,
    token,
  );
  useWakeLock();

  useEffect(() => {
    if (refusalStatus === 401) {
      setToken('');
    }
  }, [refusalStatus, setToken]);

  if (!token) {
    return <PairingNotice kind={kind} onPaired={setToken} />;
  }
  if (refusalStatus === 402) {
    return (
      <DisplayNotice
        icon={CircleOff}
        title={commonMessages.unavailableTitle}
        text={displayMessages.unavailableText}
      />
    );
  }
  const isStale = status === 'disconnected';
  return snapshot ? (
    <>{children({ snapshot, isStale, token })}</>
  ) : (
    <ConnectionNotice hasFailed={isStale} />
  );
}
