import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '../../components';
import { spacing } from '../../theme';
import { usePurchase } from './usePurchase';

export function PurchaseActions() {
  const { t } = useTranslation();
  const { isUnavailable, runningAction, error, runAction } = usePurchase();
  return (
    <View style={styles.actions}>
      {isUnavailable ? (
        <Notice tone="info" message={t('subscription.unavailable')} />
      ) : (
        <>
          <Notice message={error} />
          <Button
            label={t('subscription.purchase')}
            size="large"
            isLoading={runningAction === 'purchase'}
            isDisabled={runningAction === 'restore'}
            onPress={() => runAction('purchase')}
          />
          <Button
            label={t('subscription.restore')}
            variant="link"
            isLoading={runningAction === 'restore'}
            isDisabled={runningAction === 'purchase'}
            onPress={() => runAction('restore')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: spacing.xs } });
