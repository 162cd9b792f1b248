import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayKind } from '../../../common/display';
import {
  Button,
  Header,
  Row,
  RowGroup,
  screenStyles,
  ScrollScreen,
  SwitchRow,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useSubscription } from '../../hooks/useSubscription';
import { useBusinessSetting } from '../settings/useBusinessSetting';
import { Paywall } from '../subscription/Paywall';
import { DISPLAY_ICONS, DISPLAY_KINDS } from './displayKinds';
import { PairedDisplays } from './PairedDisplays';
import { PairingSheet } from './PairingSheet';
import { StartModeSheet } from './StartModeSheet';

function CodesOnlySwitch({ isCodesOnly }: { isCodesOnly: boolean }) {
  const { t } = useTranslation();
  const switchProps = useBusinessSetting(isCodesOnly, (displayCodesOnly) => ({ displayCodesOnly }));
  return (
    <RowGroup title={t('display.privacy.title')}>
      <SwitchRow
        icon={EyeOff}
        tone="info"
        label={t('display.privacy.codesOnly')}
        hint={t('display.privacy.codesOnlyHint')}
        {...switchProps}
      />
    </RowGroup>
  );
}

export function DisplaysScreen() {
  const { t } = useTranslation();
  const { business, isOwner } = useAccount();
  const [startingKind, setStartingKind] = useState<DisplayKind>();
  const [isPairing, setIsPairing] = useState(false);
  const subscription = useSubscription();
  const header = (
    <Header leading="menu" title={t('display.title')} subtitle={t('display.subtitle')} />
  );

  if (subscription?.status === 'expired') {
    return <Paywall header={header} />;
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        isOwner && (
          <Button
            label={t('display.pairing.title')}
            icon={Plus}
            size="large"
            style={screenStyles.mainAction}
            onPress={() => setIsPairing(true)}
          />
        )
      }
    >
      <RowGroup title={t('display.thisDevice.title')}>
        {DISPLAY_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={DISPLAY_ICONS[kind]}
            label={t(`display.thisDevice.${kind}`)}
            hint={t(`display.thisDevice.${kind}Hint`)}
            onPress={() => setStartingKind(kind)}
          />
        ))}
      </RowGroup>
      {isOwner && business && (
        <>
          <CodesOnlySwitch isCodesOnly={business.displayCodesOnly} />
          <PairedDisplays timeZone={business.timezone} />
        </>
      )}
      {startingKind && (
        <StartModeSheet kind={startingKind} onClose={() => setStartingKind(undefined)} />
      )}
      {isPairing && <PairingSheet onClose={() => setIsPairing(false)} />}
    </ScrollScreen>
  );
}
