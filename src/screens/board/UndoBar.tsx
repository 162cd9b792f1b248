import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { useServerNow } from '../../features/connection';
import { spacing, useTheme } from '../../theme';
import { UNDO_WINDOW_MS } from './boardModel';
import type { Dismissal, TicketActions } from './useTicketActions';

/** Offers to undo a skip, no-show or gave-up for as long as the server allows it. */
export function UndoBar({ dismissal, actions }: { dismissal: Dismissal; actions: TicketActions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { transition, ticket, occurredAt } = dismissal;
  const [firstName] = ticket.name.split(' ');

  if (useServerNow(5_000) - occurredAt >= UNDO_WINDOW_MS) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[styles.bar, { backgroundColor: colors.inset }]}>
      <Text variant="label" numberOfLines={2} style={styles.message}>
        {t(`board.dismissed.${transition}`, { code: ticket.code, name: firstName })}
      </Text>
      <Button
        label={t('common.undo')}
        icon={Undo2}
        variant="link"
        isDisabled={actions.isLocked(ticket)}
        onPress={() => actions.runAction('undo', ticket)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  message: { flex: 1 },
});
