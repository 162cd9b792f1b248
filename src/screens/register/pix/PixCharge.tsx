import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatMoney } from '../../../../common/money';
import { useAdapters } from '../../../adapters';
import type { PixAccount } from '../../../api/register';
import { Button, EmptyState, Text } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { radius, spacing, useTheme } from '../../../theme';
import { buildPixPayload } from './pixPayload';

interface PixChargeProps {
  account: PixAccount | null;
  amountCents: number;
}

/** The QR code that the customer scans, or the way to set up a key. */
export function PixCharge({ account, amountCents }: PixChargeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useAdapters();
  const navigation = useNavigation();
  const isOwner = useAccount().member?.role === 'owner';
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
      <View
        accessible
        role="img"
        aria-label={t('pix.codeLabel', { amount })}
        style={[styles.code, { backgroundColor: colors.white }]}
      >
        <QRCode value={payload} size={200} />
      </View>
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
  code: { padding: spacing.lg, borderRadius: radius.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
