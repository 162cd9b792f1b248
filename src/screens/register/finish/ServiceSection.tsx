import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../../common/money';
import type { Service } from '../../../api/services';
import { OptionRow, Pill } from '../../../components';
import { spacing } from '../../../theme';
import { SectionHeader } from './SectionHeader';
import { selectServices, toggleItem, type PaymentForm } from './usePaymentForm';

/** More rows than this would push the payment methods out of view, so pills replace them. */
const MAX_ROW_COUNT = 5;

interface ServiceSectionProps {
  form: PaymentForm;
  services: Service[];
  onSkipCharge(): void;
}

export function ServiceSection({ form, services, onSkipCharge }: ServiceSectionProps) {
  const { t } = useTranslation();
  const selectedIds = useWatch({ control: form.control, name: 'services' }).map(({ id }) => id);
  const isCompact = services.length > MAX_ROW_COUNT;

  function toggleService(serviceId: string): void {
    const serviceIds = toggleItem(selectedIds, serviceId);
    selectServices(
      form,
      services.filter(({ id }) => serviceIds.includes(id)),
    );
  }

  return (
    <View>
      <SectionHeader
        label={t('finish.services')}
        actionLabel={t('finish.skipCharge')}
        onPress={onSkipCharge}
      />
      <View style={isCompact ? styles.pills : styles.rows}>
        {services.map(({ id, name, priceCents }) => {
          const props = {
            role: 'checkbox',
            isSelected: selectedIds.includes(id),
            onPress: () => toggleService(id),
          } as const;
          return isCompact ? (
            <Pill key={id} {...props} label={name} />
          ) : (
            <OptionRow key={id} {...props} label={name} value={formatMoney(priceCents)} />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
