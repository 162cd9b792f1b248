import { ChevronRight } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import styles from './Card.module.css';

interface CardProps {
  /** The page's main card, which overlaps the header. */
  isHero?: boolean;
  children: ComponentChildren;
}

/** A bordered surface that stacks its children. */
export function Card({ isHero = false, children }: CardProps) {
  return (
    <section class={isHero ? `${styles.card} ${styles.hero}` : styles.card}>{children}</section>
  );
}

export function CardTitle({ children }: { children: ComponentChildren }) {
  return <h1 class={styles.title}>{children}</h1>;
}

export function LinkCard({ href, children }: { href: string; children: ComponentChildren }) {
  return (
    <a class={`${styles.card} ${styles.link}`} href={href}>
      {children}
      <ChevronRight size={18} />
    </a>
  );
}
