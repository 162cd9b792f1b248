import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MINUTE_MS } from '../../../common/durations';
import { formatTime } from '../../../common/format';
import { PullToRefresh, screenStyles, Text, Touchable } from '../../components';
import { useServerNow } from '../../features/connection';
import { useThemedStyles, type Theme } from '../../theme';
import type { DayViewProps } from './DayView';
import { describeAppointment } from './describeAppointment';
import { AppointmentBlock, LunchBlock } from './TimelineBlocks';
import {
  assignColumns,
  findUpcomingStart,
  getBlockMinutes,
  getMinuteHeight,
  listHourStarts,
} from './timelineLayout';

const LABEL_WIDTH = 52;
const NOW_DOT_SIZE = 10;
/** How much of the timeline stays visible above the time that it opens on. */
const FOCUS_MARGIN = 140;

export function DayTimeline(props: DayViewProps & { isBookable: boolean }) {
  const { day, board, isBookable, onOpenAppointment, onRefresh } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const now = useServerNow();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const { timezone } = board.business;
  const hourStarts = listHourStarts(day, timezone);
  const firstHour = hourStarts[0] ?? now;
  const minuteHeight = getMinuteHeight(day.appointments) * fontScale;
  const hourHeight = 60 * minuteHeight;
  const getOffset = (instant: string | number) =>
    ((new Date(instant).getTime() - firstHour) / MINUTE_MS) * minuteHeight;
  const nowOffset = getOffset(now);
  const isNowVisible = nowOffset >= 0 && nowOffset < hourStarts.length * hourHeight;

  function scrollToFocusOnce() {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      const defaultTime = isNowVisible ? now : (day.appointments[0]?.start ?? firstHour);
      const offset = getOffset(findUpcomingStart(day.appointments, now) ?? defaultTime);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset - FOCUS_MARGIN), animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={screenStyles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onContentSizeChange={scrollToFocusOnce}
    >
      <View style={{ marginLeft: LABEL_WIDTH * fontScale }}>
        {hourStarts.map((hourStart) => (
          <View key={hourStart} style={[styles.hour, { height: hourHeight }]}>
            <Text
              aria-hidden
              variant="hint"
              color="textSecondary"
              style={[styles.hourLabel, { left: -LABEL_WIDTH * fontScale }]}
            >
              {formatTime(hourStart, timezone)}
            </Text>
            {isBookable && hourStart + 60 * MINUTE_MS > now && (
              <Touchable
                aria-label={t('agenda.bookAt', { time: formatTime(hourStart, timezone) })}
                style={StyleSheet.absoluteFill}
                onPress={() =>
                  navigation.navigate('BookingForm', {
                    date: day.date,
                    start: new Date(hourStart).toISOString(),
                  })
                }
              />
            )}
          </View>
        ))}
        {day.lunch && (
          <LunchBlock
            top={getOffset(day.lunch.start)}
            height={getOffset(day.lunch.end) - getOffset(day.lunch.start)}
          />
        )}
        {isNowVisible && (
          <View style={[styles.nowLine, { top: nowOffset }]}>
            <View style={styles.nowDot} />
          </View>
        )}
        {assignColumns(day.appointments).map((placement) => (
          <AppointmentBlock
            key={placement.appointment.id}
            {...placement}
            details={describeAppointment(placement.appointment, board)}
            top={getOffset(placement.appointment.start)}
            height={getBlockMinutes(placement.appointment) * minuteHeight}
            onPress={onOpenAppointment}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    hour: { borderTopWidth: 1, borderTopColor: colors.border },
    hourLabel: { position: 'absolute', top: -8 },
    nowLine: {
      position: 'absolute',
      left: -NOW_DOT_SIZE,
      right: 0,
      height: 2,
      justifyContent: 'center',
      backgroundColor: colors.brand,
      pointerEvents: 'none',
    },
    nowDot: {
      width: NOW_DOT_SIZE,
      height: NOW_DOT_SIZE,
      borderRadius: NOW_DOT_SIZE / 2,
      backgroundColor: colors.brand,
    },
  });
