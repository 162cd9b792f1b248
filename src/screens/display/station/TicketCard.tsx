import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { STATION_TICKET_TIMEOUT_MS, type IssuedTicket } from '../../../../common/display';
import { formatWaitRange } from '../../../../common/format';
import { Button, Card, Text } from '../../../components';
import { radius, spacing } from '../../../theme';

const MAX_CODE_FONT_SIZE = 170;

/** Shows the new code, and calls `onDone` on a tap or after a timeout. Memoize `onDone`. */
export function TicketCard({ ticket, onDone }: { ticket: IssuedTicket; onDone(): void }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(MAX_CODE_FONT_SIZE, 0.22 * Math.min(width, height));
  const { code, queueName, position, estimate } = ticket;

  useEffect(() => {
    const timer = setTimeout(onDone, STATION_TICKET_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onDone]);

  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <Text role="heading" variant="section" color="textSecondary" isCentered>
        {t('display.station.yourTicket', { queueName })}
      </Text>
      <Text
        variant="hero"
        color="brand"
        isCentered
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {code}
      </Text>
      {position !== null && (
        <Text variant="figure" isCentered>
          {position === 0
            ? t('display.station.youAreNext')
            : t('display.station.position', { count: position })}
        </Text>
      )}
      {estimate && (
        <Text variant="row" isCentered>
          {t('display.estimate', { range: formatWaitRange(estimate) })}
        </Text>
      )}
      <Text color="textSecondary" isCentered>
        {t('display.station.instruction')}
      </Text>
      <Button
        label={t('display.station.done')}
        size="large"
        style={styles.button}
        onPress={onDone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radius.hero },
  button: { marginTop: spacing.md },
});
