import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { formatPhone } from '../../common/format';
import { spacing } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';

const COUNTRY_CODE = '55';

interface ContactButtonsProps {
  /** 10 or 11 digits, as the server returns it. */
  phone: string;
  /** Prefills the WhatsApp conversation. */
  message: string;
}

/** Phones or messages a customer through the device's own apps. */
export function ContactButtons({ phone, message }: ContactButtonsProps) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const openUrl = (url: string) => Linking.openURL(url).catch(() => setHasFailed(true));

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label={t('board.contact.phone')}
          icon={Phone}
          variant="outline"
          style={styles.button}
          onPress={() => openUrl(`tel:+${COUNTRY_CODE}${phone}`)}
        />
        <Button
          label="WhatsApp"
          icon={MessageCircle}
          variant="outline"
          style={styles.button}
          onPress={() =>
            openUrl(`https://wa.me/${COUNTRY_CODE}${phone}?text=${encodeURIComponent(message)}`)
          }
        />
      </View>
      {hasFailed && <Notice message={t('board.contact.failed', { phone: formatPhone(phone) })} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
