import { useTranslation } from 'react-i18next';

import { useGetRegisterStatusQuery } from '../../../api/register';
import { Header, QueryPlaceholder, ScrollScreen } from '../../../components';
import { PixAccountForm } from './PixAccountForm';

export function PixAccountScreen() {
  const { t } = useTranslation();
  const statusQuery = useGetRegisterStatusQuery();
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
