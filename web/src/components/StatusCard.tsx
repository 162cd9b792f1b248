import type { LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { Card, CardTitle } from './Card';
import styles from './StatusCard.module.css';
import { getToneClass, type Tone } from './tone';

export interface StatusCardProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A small line above the title. */
  caption?: string;
  title: string;
  text: string;
  /** The action, if there is one. */
  children?: ComponentChildren;
}

/** A hero card for an empty, finished or failed state: icon, title, one sentence, one action. */
export function StatusCard(props: StatusCardProps) {
  const { icon: Icon, tone = 'brand', caption, title, text, children } = props;
  return (
    <Card isHero>
      <div class={styles.status} role="status">
        <span class={`${styles.outerDisc} ${getToneClass(tone)}`}>
          <span class={styles.innerDisc}>
            <Icon size={32} />
          </span>
        </span>
        {caption && <p class={styles.caption}>{caption}</p>}
        <CardTitle>{title}</CardTitle>
        <p class={styles.text}>{text}</p>
      </div>
      {children}
    </Card>
  );
}
