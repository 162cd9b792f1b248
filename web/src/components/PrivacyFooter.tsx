import { commonMessages } from '../i18n/commonMessages';
import styles from './PrivacyFooter.module.css';

export function PrivacyFooter({ note }: { note?: string }) {
  return (
    <footer class={styles.footer}>
      {note && <p>{note}</p>}
      {/* A new tab keeps what the customer has typed. */}
      <a class={styles.link} href="/privacy" target="_blank" rel="noopener">
        {commonMessages.privacyLink}
      </a>
    </footer>
  );
}
