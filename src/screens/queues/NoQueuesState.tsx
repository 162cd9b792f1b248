import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAccount } from '../../hooks/useAccount';

/** For a screen that needs a queue. It leads the owner to Queues & Services. */
export function NoQueuesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const action = {
    label: t('catalog.title'),
    onPress: () => navigation.navigate('Drawer', { screen: 'Catalog' }),
  };
  return (
    <EmptyState
      icon={ListPlus}
      title={t('board.noQueues.title')}
      message={t('board.noQueues.message')}
      action={isOwner ? action : undefined}
    />
  );
}
