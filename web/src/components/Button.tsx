import type { ComponentChildren } from 'preact';
import styles from './Button.module.css';

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerText';

interface ButtonProps {
  variant?: Variant;
  type?: 'button' | 'submit';
  /** Shows a spinner and ignores clicks. The button keeps its focus, which `disabled` would drop. */
  isBusy?: boolean;
  onClick?(): void;
  children: ComponentChildren;
}

export function Button({
  variant = 'primary',
  type = 'button',
  isBusy = false,
  onClick,
  children,
}: ButtonProps) {
  return (
    <button
      class={`${styles.button} ${styles[variant]}`}
      type={type}
      aria-disabled={isBusy}
      onClick={() => isBusy || onClick?.()}
    >
      {isBusy && <span class={styles.spinner} />}
      {children}
    </button>
  );
}

interface LinkButtonProps {
  href: string;
  variant?: Variant;
  children: ComponentChildren;
}

export function LinkButton({ href, variant = 'primary', children }: LinkButtonProps) {
  return (
    <a class={`${styles.button} ${styles[variant]}`} href={href}>
      {children}
    </a>
  );
}
