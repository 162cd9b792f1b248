import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';

export function NoServicesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  return (
    <>
      <Notice
        tone="info"
        icon={Tags}
        message={t(
          isOwner ? 'finish.noServices.ownerMessage' : 'finish.noServices.attendantMessage',
        )}
      />
      {isOwner && (
        <Button
          variant="outline"
          label={t('finish.noServices.action')}
          onPress={() => navigation.navigate('Drawer', { screen: 'Catalog' })}
        />
      )}
    </>
  );
}
