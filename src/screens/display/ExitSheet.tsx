import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../components';
import { signOut } from '../../features/auth';
import { endDisplayMode } from '../../features/displayMode';
import { useAppDispatch } from '../../store';
import { PinSheet } from './PinSheet';

/** A customer who opens the sheet and walks away must not leave the display covered. */
const EXIT_SHEET_TIMEOUT_MS = 45_000;

/** The two ways out of a display mode: its PIN, or a sign-out. Memoize `onClose`. */
export function ExitSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  useEffect(() => {
    const timer = setTimeout(onClose, EXIT_SHEET_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onClose, isPinForgotten]);

  return isPinForgotten ? (
    <ConfirmSheet
      title={t('display.exit.forgot')}
      message={t('display.exit.signOutMessage')}
      confirmLabel={t('common.signOut')}
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  ) : (
    <PinSheet
      title={t('display.exit.title')}
      submitLabel={t('display.exit.submit')}
      isPinHidden
      secondaryAction={
        <Button
          label={t('display.exit.forgot')}
          variant="plain"
          onPress={() => setIsPinForgotten(true)}
        />
      }
      onSubmit={(pin) => dispatch(endDisplayMode(pin))}
      onClose={onClose}
    />
  );
}
