import type { StreamStatus } from '../../../common/reconnect';
import { commonMessages } from '../i18n/commonMessages';
import styles from './BrandHeader.module.css';

export interface Brand {
  name: string;
  colorHex: string;
  logoUrl: string | null;
}

/** The business's logo, or its initial. It is 2.75em wide, so a parent's font size scales it. */
export function BrandLogo({ business }: { business: Brand }) {
  return business.logoUrl ? (
    <img class={styles.logo} src={business.logoUrl} alt="" />
  ) : (
    <span class={`${styles.logo} ${styles.initial}`} aria-hidden="true">
      <span>{Array.from(business.name)[0]}</span>
    </span>
  );
}

interface BrandHeaderProps {
  business: Brand;
  subtitle?: string;
  streamStatus?: StreamStatus;
}

export function BrandHeader({ business, subtitle, streamStatus }: BrandHeaderProps) {
  const isLive = streamStatus === 'open';
  return (
    <header class={styles.header}>
      <div class={styles.row}>
        <BrandLogo business={business} />
        <div class={styles.names}>
          <p class={styles.name}>{business.name}</p>
          <div class={styles.details}>
            {subtitle && <p class={styles.subtitle}>{subtitle}</p>}
            {streamStatus && (
              <span class={isLive ? `${styles.status} ${styles.live}` : styles.status}>
                {isLive ? commonMessages.live : commonMessages.offline}
              </span>
            )}
          </div>
        </div>
      </div>
    </header>
  );
}
