import { WifiOff } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { DEFAULT_BRAND_COLOR } from '../../../common/palette';
import type { StreamStatus } from '../../../common/reconnect';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { commonMessages } from '../i18n/commonMessages';
import { useTheme } from '../theme/useTheme';
import { Banner } from './Banner';
import { type Brand, BrandHeader } from './BrandHeader';
import styles from './Page.module.css';

const PRODUCT_BRAND: Brand = {
  name: 'Chamaê',
  colorHex: DEFAULT_BRAND_COLOR,
  logoUrl: '/favicon.svg',
};

export interface PageProps {
  /** The document title, which the business's name follows. */
  title: string;
  business?: Brand;
  subtitle?: string;
  streamStatus?: StreamStatus;
  children: ComponentChildren;
}

/** The frame of a phone page: theme, title, brand header, and one column of cards. */
export function Page({
  title,
  business = PRODUCT_BRAND,
  subtitle,
  streamStatus,
  children,
}: PageProps) {
  useTheme(business.colorHex);
  useDocumentTitle(`${title} · ${business.name}`);
  return (
    <>
      <BrandHeader business={business} subtitle={subtitle} streamStatus={streamStatus} />
      <main class={styles.content}>
        {streamStatus === 'disconnected' && (
          <Banner tone="warning" icon={WifiOff}>
            {commonMessages.reconnecting}
          </Banner>
        )}
        {children}
      </main>
    </>
  );
}
