import { CircleAlert, type LucideIcon } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import styles from './Banner.module.css';
import { getToneClass, type Tone } from './tone';

interface BannerProps {
  tone: Tone;
  icon?: LucideIcon;
  children: ComponentChildren;
}

/** An inline message. Screen readers announce the `danger` tone at once. */
export function Banner({ tone, icon: Icon = CircleAlert, children }: BannerProps) {
  return (
    <p
      class={`${styles.banner} ${getToneClass(tone)}`}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon size={18} />
      <span>{children}</span>
    </p>
  );
}
