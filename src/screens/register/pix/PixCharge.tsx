import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../../common/money';
import { useAdapters } from '../../../adapters';
import type { PixAccount } from '../../../api/register';
import { Button, EmptyState, Text } from '../../../components';
import { QrCode } from '../../../components/QrCode';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { buildPixPayload } from './pixPayload';

interface PixChargeProps {
  account: PixAccount | null;
  amountCents: number;
}

/** The QR code that the customer scans, or the way to set up a key. */
export function PixCharge({ account, amountCents }: PixChargeProps) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const [copiedPayload, setCopiedPayload] = useState('');
  const editAccount = () => navigation.navigate('PixAccount');

  if (!account) {
    return (
      <EmptyState
        icon={KeyRound}
        tone="info"
        title={t('pix.missing.title')}
        message={t(isOwner ? 'pix.missing.ownerMessage' : 'pix.missing.attendantMessage')}
        action={isOwner ? { label: t('pix.missing.action'), onPress: editAccount } : undefined}
      />
    );
  }

  const payload = buildPixPayload(account, amountCents);
  const isCopied = copiedPayload === payload;
  const amount = formatMoney(amountCents);
  return (
    <View style={styles.container}>
      <Text variant="display">{amount}</Text>
      <QrCode value={payload} label={t('pix.codeLabel', { amount })} size={200} />
      <Text variant="hint" color="textSecondary" isCentered>
        {account.merchantName} · {account.key}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="link"
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'pix.copied' : 'pix.copy')}
          onPress={() => {
            clipboard.copyText(payload);
            setCopiedPayload(payload);
          }}
        />
        {isOwner && (
          <Button variant="link" icon={Pencil} label={t('pix.editKey')} onPress={editAccount} />
        )}
      </View>
      <Text variant="hint" color="textSecondary" isCentered>
        {t('pix.checkPayment')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
