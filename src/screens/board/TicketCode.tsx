import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ticket } from '../../api/tickets';
import { Text } from '../../components';
import { radius, sizes, spacing, TONE_ROLES, useTheme, type Tone } from '../../theme';

export function CodeTile({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONE_ROLES[tone].background] }]}>
      {children}
    </View>
  );
}

function getTicketTone(ticket: Ticket): Tone {
  if (ticket.state === 'waiting' && ticket.scheduledAt) {
    return 'booking';
  }
  if (ticket.state === 'waiting') {
    return ticket.priority ? 'info' : 'neutral';
  }
  return ticket.state === 'called' ? 'brand' : 'success';
}

export function TicketCode({ ticket }: { ticket: Ticket }) {
  const tone = getTicketTone(ticket);
  return (
    <CodeTile tone={tone}>
      <Text variant="row" color={TONE_ROLES[tone].foreground}>
        {ticket.code}
      </Text>
    </CodeTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 58,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
});
