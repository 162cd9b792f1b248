import type { LucideIcon } from 'lucide-preact';
import styles from './IconRow.module.css';
import { getToneClass, type Tone } from './tone';

export interface IconRowProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A small line above the title. */
  caption?: string;
  title: string;
  hint?: string;
}

/** A tinted icon tile beside a title and a hint. */
export function IconRow({ icon: Icon, tone = 'brand', caption, title, hint }: IconRowProps) {
  return (
    <span class={styles.row}>
      <span class={`${styles.tile} ${getToneClass(tone)}`}>
        <Icon size={18} />
      </span>
      <span class={styles.text}>
        {caption && <span class={styles.hint}>{caption}</span>}
        <span class={styles.title}>{title}</span>
        {hint && <span class={styles.hint}>{hint}</span>}
      </span>
    </span>
  );
}
