import { useTranslation } from 'react-i18next';

import { useGetRegisterStatusQuery } from '../../../api/register';
import { Header, QueryPlaceholder, ScrollScreen } from '../../../components';
import { useRefetchOnBusinessChange } from '../../../hooks/useRefetchOnBusinessChange';
import { PixAccountForm } from './PixAccountForm';

export function PixAccountScreen() {
  const { t } = useTranslation();
  const statusQuery = useGetRegisterStatusQuery();
  // Saving replaces the whole account, so the untouched fields must follow other devices' edits.
  useRefetchOnBusinessChange(statusQuery.refetch);
  const header = <Header leading="back" title={t('pix.title')} />;

  if (statusQuery.currentData) {
    return <PixAccountForm header={header} account={statusQuery.currentData.pixAccount} />;
  }
  return (
    <ScrollScreen header={header}>
      <QueryPlaceholder query={statusQuery} />
    </ScrollScreen>
  );
}
