import BellRing from 'lucide-react-native/icons/bell-ring';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import type { Business } from '../../api/business';
import { RowGroup, SwitchRow } from '../../components';
import { ChoiceRow } from './ChoiceRow';
import { useBusinessSetting } from './useBusinessSetting';

const NEAR_TURN_THRESHOLDS = [0, 1, 2, 3, 4, 5, 7, 10];

export function AlertsSection({ business }: { business: Business }) {
  const { t } = useTranslation();
  const voice = useBusinessSetting(business.voiceOn, (voiceOn) => ({ voiceOn }));
  const threshold = useBusinessSetting(business.nearTurnThreshold, (nearTurnThreshold) => ({
    nearTurnThreshold,
  }));
  const thresholds = [...new Set([...NEAR_TURN_THRESHOLDS, threshold.value])];
  return (
    <RowGroup title={t('settings.sections.alerts')}>
      <SwitchRow
        {...voice}
        icon={Megaphone}
        label={t('settings.voice.label')}
        hint={t('settings.voice.hint')}
      />
      <ChoiceRow
        {...threshold}
        icon={BellRing}
        label={t('settings.nearTurn.label')}
        options={thresholds.map((count) => ({
          value: count,
          label: t('settings.nearTurn.option', { count }),
        }))}
      />
    </RowGroup>
  );
}
