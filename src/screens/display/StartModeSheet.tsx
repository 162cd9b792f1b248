import { useTranslation } from 'react-i18next';

import type { DisplayKind } from '../../../common/display';
import { startDisplayMode } from '../../features/displayMode';
import { useAppDispatch } from '../../store';
import { PinSheet } from './PinSheet';

export function StartModeSheet({ kind, onClose }: { kind: DisplayKind; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <PinSheet
      title={t(`display.thisDevice.${kind}`)}
      message={t('display.thisDevice.pinMessage')}
      submitLabel={t('display.thisDevice.open')}
      isPinHidden={false}
      onSubmit={(pin) => dispatch(startDisplayMode(kind, pin))}
      onClose={onClose}
    />
  );
}
