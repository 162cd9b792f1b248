import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Business } from '../../api/business';
import { RowGroup, SwitchRow, type RowProps } from '../../components';
import { useBusinessSetting } from './useBusinessSetting';

interface ModuleRowProps extends Pick<RowProps, 'icon' | 'tone'> {
  name: keyof Business['modules'];
  business: Business;
}

function ModuleRow({ name, business, ...rowProps }: ModuleRowProps) {
  const { t } = useTranslation();
  const setting = useBusinessSetting(business.modules[name], (isOn) => ({
    modules: { [name]: isOn },
  }));
  return (
    <SwitchRow
      {...rowProps}
      {...setting}
      label={t(`settings.modules.${name}.label`)}
      hint={t(`settings.modules.${name}.hint`)}
    />
  );
}

export function ModulesSection({ business }: { business: Business }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('settings.sections.modules')}>
      <ModuleRow name="agenda" icon={CalendarDays} tone="booking" business={business} />
      <ModuleRow name="register" icon={Wallet} tone="success" business={business} />
      <ModuleRow name="expenses" icon={Receipt} tone="info" business={business} />
    </RowGroup>
  );
}
