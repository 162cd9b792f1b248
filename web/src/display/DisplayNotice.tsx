import type { LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { DEFAULT_BRAND_COLOR } from '../../../common/palette';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { useTheme } from '../theme/useTheme';
import styles from './DisplayNotice.module.css';

interface DisplayNoticeProps {
  /** Defaults to Chamaê's logo. */
  icon?: LucideIcon;
  title: string;
  text?: string;
  children?: ComponentChildren;
}

/** A whole-screen message that reads from across a room. */
export function DisplayNotice({ icon: Icon, title, text, children }: DisplayNoticeProps) {
  useTheme(DEFAULT_BRAND_COLOR, 'dark');
  useDocumentTitle(`${title} · Chamaê`);
  return (
    <main class={styles.notice}>
      {Icon ? <Icon class={styles.icon} /> : <img class={styles.icon} src="/favicon.svg" alt="" />}
      <h1 class={styles.title}>{title}</h1>
      {children}
      {text && <p class={styles.text}>{text}</p>}
    </main>
  );
}
