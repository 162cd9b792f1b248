import { CircleAlert, CircleOff, SearchX, WifiOff } from 'lucide-preact';
import { DEFAULT_BRAND_COLOR } from '../../../common/palette';
import { commonMessages } from '../i18n/commonMessages';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Page } from './Page';
import { StatusCard, type StatusCardProps } from './StatusCard';
import styles from './StatusPage.module.css';

const CONTENT_BY_STATUS: Record<number, StatusCardProps> = {
  0: { icon: WifiOff, title: commonMessages.offline, text: commonMessages.offlineText },
  402: {
    icon: CircleOff,
    title: commonMessages.unavailableTitle,
    text: commonMessages.unavailableText,
  },
  404: { icon: SearchX, title: commonMessages.notFoundTitle, text: commonMessages.notFoundText },
};

const FAILURE_CONTENT: StatusCardProps = {
  icon: CircleAlert,
  title: commonMessages.failureTitle,
  text: commonMessages.failureText,
};

/** The whole page for a failed load. `status` is the HTTP status, or 0 with no connection. */
export function ErrorPage({ status, onRetry }: { status: number; onRetry(): void }) {
  const content = CONTENT_BY_STATUS[status] ?? FAILURE_CONTENT;
  return (
    <Page title={content.title}>
      <StatusCard {...content}>
        {status !== 404 && <Button onClick={onRetry}>{commonMessages.retry}</Button>}
      </StatusCard>
    </Page>
  );
}

/** A skeleton of `Page`, in neutral colours because the business's are not known yet. */
export function LoadingPage() {
  useTheme(DEFAULT_BRAND_COLOR);
  return (
    <main>
      <div class={styles.header} />
      <div class={styles.card} role="status" aria-label={commonMessages.loading}>
        <div class={styles.title} />
        <div class={styles.block} />
        <div class={styles.block} />
        <div class={styles.block} />
      </div>
    </main>
  );
}
