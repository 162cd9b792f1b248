import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { signOut } from '../../features/auth';
import { useAppDispatch } from '../../store';

/** The way out of the screens that come before the drawer. */
export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return <Button label={t('common.signOut')} variant="plain" onPress={() => dispatch(signOut())} />;
}
