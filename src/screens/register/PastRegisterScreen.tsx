import { useTranslation } from 'react-i18next';

import { useGetRegisterQuery } from '../../api/register';
import { Header, QueryPlaceholder, ScrollScreen } from '../../components';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import type { StackScreenProps } from '../../navigation/routes';
import { RegisterSkeleton } from './RegisterSkeleton';
import { RegisterView } from './RegisterView';

export function PastRegisterScreen({ route }: StackScreenProps<'PastRegister'>) {
  const { t } = useTranslation();
  const registerQuery = useGetRegisterQuery(route.params.registerId);
  const { currentData: register, refetch } = registerQuery;
  useRefetchOnBusinessChange(refetch);

  if (register) {
    return <RegisterView register={register} leading="back" onRefresh={refetch} />;
  }
  return (
    <ScrollScreen header={<Header leading="back" title={t('register.title')} />}>
      <QueryPlaceholder query={registerQuery} skeleton={<RegisterSkeleton />} />
    </ScrollScreen>
  );
}
