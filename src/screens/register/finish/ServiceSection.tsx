import Tags from 'lucide-react-native/icons/tags';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../../common/money';
import type { Service } from '../../../api/services';
import { Notice, OptionRow, Pill, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { selectServices, toggleItem, type PaymentForm } from './usePaymentForm';

/** More rows than this would push the payment methods out of view, so pills replace them. */
const MAX_ROW_COUNT = 5;

export function ServiceSection({ form, services }: { form: PaymentForm; services: Service[] }) {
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

  if (services.length === 0) {
    return <Notice tone="info" icon={Tags} message={t('finish.noServices')} />;
  }
  return (
    <View style={styles.rows}>
      <SectionLabel label={t('finish.services')} />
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
