import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBlockedDaysQuery } from '../../api/blockedDays';
import { Button, Notice } from '../../components';
import { spacing } from '../../theme';
import { useUnblockButton } from './useUnblockButton';

/** The board's warning on a blocked day. The owner can unblock from it, also with the module off. */
export function BlockedTodayBanner({ today }: { today: string }) {
  const { t } = useTranslation();
  const blockedDay = useGetBlockedDaysQuery().currentData?.find(({ date }) => date === today);
  const unblockButton = useUnblockButton(blockedDay?.id);
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon={CalendarOff} message={t('agenda.blocked.today')} />
      {unblockButton && <Button variant="outline" {...unblockButton} />}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { gap: spacing.sm, marginBottom: spacing.lg } });
