import Languages from 'lucide-react-native/icons/languages';
import Speech from 'lucide-react-native/icons/speech';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '../../components';
import {
  preferencesChanged,
  selectPreferences,
  type Preferences,
} from '../../features/preferences';
import { useAppDispatch, useAppSelector } from '../../store';
import { ChoiceRow } from './ChoiceRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'pt-BR', 'en'] as const;

export function DeviceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  function bindPreference<Name extends keyof Preferences>(name: Name) {
    return {
      value: preferences[name],
      onChange: (value: Preferences[Name]) => dispatch(preferencesChanged({ [name]: value })),
    };
  }

  return (
    <RowGroup title={t('settings.sections.device')}>
      <SwitchRow
        {...bindPreference('isJoinSoundOn')}
        icon={Volume2}
        label={t('settings.joinSound.label')}
        hint={t('settings.joinSound.hint')}
      />
      <SwitchRow
        {...bindPreference('isJoinerNameSpoken')}
        icon={Speech}
        label={t('settings.joinerName.label')}
        hint={t('settings.joinerName.hint')}
      />
      <ChoiceRow
        {...bindPreference('theme')}
        icon={SunMoon}
        label={t('settings.theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      />
      <ChoiceRow
        {...bindPreference('language')}
        icon={Languages}
        label={t('settings.language.label')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
      />
    </RowGroup>
  );
}
