import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import LockOpen from 'lucide-react-native/icons/lock-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTitle, formatIsoDate } from '../../../common/format';
import { selectBoard } from '../../api/board';
import { useGetCurrentRegisterQuery, useGetOpenRegistersQuery } from '../../api/register';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  QueryState,
  Row,
  RowGroup,
  screenStyles,
  ScrollScreen,
  Sheet,
  Touchable,
} from '../../components';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { getCurrentLanguage } from '../../i18n';
import { useAppSelector } from '../../store';
import { OpenRegisterSheet } from './OpenRegisterSheet';
import { RegisterSkeleton } from './RegisterSkeleton';
import { RegisterView } from './RegisterView';

/** Prompts the owner to count the newest register that was left open before `dayKey`. */
function UnclosedRegisterNotice({ dayKey }: { dayKey: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useGetOpenRegistersQuery();
  const register = data?.results.find((summary) => summary.dayKey < dayKey);
  if (!register) {
    return null;
  }
  const date = formatIsoDate(register.dayKey, getCurrentLanguage());
  return (
    <Touchable onPress={() => navigation.navigate('PastRegister', { registerId: register.id })}>
      <Notice tone="warning" icon={TriangleAlert} message={t('register.unclosed', { date })} />
    </Touchable>
  );
}

export function RegisterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayKey = useAppSelector((state) => selectBoard(state)?.dayKey);
  const registerQuery = useGetCurrentRegisterQuery({ dayKey });
  useRefetchOnBusinessChange(registerQuery.refetch);
  const register = registerQuery.currentData;
  const [sheet, setSheet] = useState<'opening' | 'menu' | null>(null);
  const closeSheet = () => setSheet(null);

  function openScreen(name: 'RegisterHistory' | 'PixAccount'): void {
    closeSheet();
    navigation.navigate(name);
  }

  const notice = dayKey && <UnclosedRegisterNotice key={dayKey} dayKey={dayKey} />;
  const links = (
    <RowGroup>
      <Row
        icon={History}
        label={t('register.history.title')}
        onPress={() => openScreen('RegisterHistory')}
      />
      <Row
        icon={QrCode}
        tone="info"
        label={t('pix.title')}
        hint={t('pix.rowHint')}
        onPress={() => openScreen('PixAccount')}
      />
    </RowGroup>
  );
  const openButton = (
    <Button
      size="large"
      icon={LockOpen}
      label={t(register ? 'register.opening.another' : 'register.opening.action')}
      style={screenStyles.mainAction}
      onPress={() => setSheet('opening')}
    />
  );

  return (
    <>
      {register ? (
        <RegisterView
          key={register.id}
          register={register}
          leading="menu"
          notices={notice}
          actions={
            <>
              <IconButton
                icon={Ellipsis}
                label={t('register.more')}
                variant="outline"
                size="large"
                onPress={() => setSheet('menu')}
              />
              {register.state === 'closed' && openButton}
            </>
          }
          onRefresh={registerQuery.refetch}
        />
      ) : (
        <ScrollScreen
          header={
            <Header
              leading="menu"
              title={t('register.title')}
              subtitle={dayKey && formatDateTitle(dayKey, getCurrentLanguage())}
            />
          }
          footer={register === null && openButton}
          onRefresh={registerQuery.refetch}
        >
          <QueryState query={registerQuery} skeleton={<RegisterSkeleton />}>
            {() => (
              <>
                {notice}
                <EmptyState
                  icon={Wallet}
                  title={t('register.empty.title')}
                  message={t('register.empty.message')}
                />
                {links}
              </>
            )}
          </QueryState>
        </ScrollScreen>
      )}
      {sheet === 'opening' && <OpenRegisterSheet onClose={closeSheet} />}
      {sheet === 'menu' && (
        <Sheet title={t('register.more')} onClose={closeSheet}>
          {links}
        </Sheet>
      )}
    </>
  );
}
