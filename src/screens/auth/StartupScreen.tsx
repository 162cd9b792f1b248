import { useTranslation } from 'react-i18next';

import { QueryState, SkeletonBlock, type QueryResult } from '../../components';
import { sizes } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { SignOutButton } from './SignOutButton';

/** Shown after sign-in while the account or business is neither cached nor loaded. */
export function StartupScreen({ query }: { query: QueryResult<unknown> }) {
  const { t } = useTranslation();
  const skeleton = <SkeletonBlock height={sizes.input} />;
  return (
    <AuthLayout title={t('common.appName')} footer={!!query.error && <SignOutButton />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </AuthLayout>
  );
}
