import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowGroup title={t('settings.sections.account')}>
        <Row
          icon={KeyRound}
          tone="neutral"
          label={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon={LogOut}
          tone="neutral"
          label={t('common.signOut')}
          hint={user?.email}
          isHintSingleLine
          onPress={() => setOpenSheet('signOut')}
        />
        <Row
          icon={Trash}
          tone="danger"
          label={t('settings.deleteAccount.label')}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
