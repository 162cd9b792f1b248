import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import type { Appointment } from '../../api/appointments';
import { Icon, Text, Touchable } from '../../components';
import { radius, spacing, TONE_ROLES, useTheme } from '../../theme';
import { getAppearance, getCustomerName } from './describeAppointment';
import type { Placement } from './timelineLayout';

const BLOCK_GAP = 2;
/** Fits the name and two lines of details at 130% font scale. */
const MIN_TALL_BLOCK_HEIGHT = 76;

interface BlockFrame {
  top: number;
  height: number;
}

const getFrameStyle = ({ top, height }: BlockFrame) => ({
  top: top + BLOCK_GAP,
  height: height - 2 * BLOCK_GAP,
});

export function LunchBlock(frame: BlockFrame) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.lunch, getFrameStyle(frame)]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id="stripes"
            width={16}
            height={16}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={8} height={16} fill={colors.inset} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#stripes)" />
      </Svg>
      <View style={styles.lunchLabel}>
        <Icon icon={Utensils} color="textSecondary" size={16} />
        <Text variant="label" color="textSecondary">
          {t('agenda.lunch')}
        </Text>
      </View>
    </View>
  );
}

interface AppointmentBlockProps extends BlockFrame, Placement<Appointment> {
  details: string;
  onPress(appointmentId: string): void;
}

function AppointmentBlockView(props: AppointmentBlockProps) {
  const { appointment, columnIndex, columnCount, details, onPress } = props;
  const { colors } = useTheme();
  const { tone, icon } = getAppearance(appointment);
  const { foreground, background } = TONE_ROLES[tone];
  const columnPercent = 100 / columnCount;
  return (
    <View
      style={[
        styles.column,
        getFrameStyle(props),
        { left: `${columnIndex * columnPercent}%`, width: `${columnPercent}%` },
      ]}
    >
      <Touchable
        onPress={() => onPress(appointment.id)}
        style={[
          styles.appointment,
          columnIndex > 0 && styles.laterColumn,
          { backgroundColor: colors[background], borderLeftColor: colors[foreground] },
        ]}
      >
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={1}>
            {getCustomerName(appointment)}
          </Text>
          <Text
            variant="hint"
            color={foreground}
            numberOfLines={props.height >= MIN_TALL_BLOCK_HEIGHT ? 2 : 1}
            style={styles.details}
          >
            {details}
          </Text>
        </View>
        {columnCount === 1 && <Icon icon={icon} color={foreground} />}
      </Touchable>
    </View>
  );
}

export const AppointmentBlock = memo(AppointmentBlockView);

const styles = StyleSheet.create({
  lunch: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
  lunchLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { position: 'absolute' },
  appointment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderLeftWidth: 4,
    borderRadius: radius.tile,
  },
  laterColumn: { marginLeft: spacing.xs },
  texts: { flex: 1 },
  details: { fontWeight: '600' },
});
