import styles from './tone.module.css';

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'booking' | 'neutral';

/** Returns the class that sets the colour of `tone` over its tint. */
export function getToneClass(tone: Tone): string | undefined {
  return styles[tone];
}
