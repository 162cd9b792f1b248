import { Fragment, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  describeRecentCall,
  getQueueLabel,
  getRecentCallLayout,
  isPriorityCode,
  type TvQueue,
  type TvSnapshot,
} from '../../../../common/display';
import { formatTime, joinDetails } from '../../../../common/format';
import { Divider } from '../../../components';
import type { ColorRole } from '../../../theme';
import { TvText, UnitContext } from './scale';
import { TvCard, TvCardTitle } from './TvCard';

const ROW_HEIGHT = 3.7;
const COMPACT_ROW_HEIGHT = 3.1;

interface ListRowProps {
  lead: string;
  leadColor: ColorRole;
  text: string | null;
  /** In layout units. */
  height: number;
}

function ListRow({ lead, leadColor, text, height }: ListRowProps) {
  const unit = useContext(UnitContext);
  return (
    <>
      <Divider />
      <View style={[styles.row, { height: height * unit }]}>
        <TvText size={1.9} color={leadColor} style={{ minWidth: 7 * unit }}>
          {lead}
        </TvText>
        <TvText size={1.9} weight="600" style={styles.fill}>
          {text}
        </TvText>
      </View>
    </>
  );
}

function EmptyText({ text }: { text: string }) {
  return (
    <TvText size={1.5} weight="500" color="textSecondary" style={styles.empty}>
      {text}
    </TvText>
  );
}

export function NextTickets({ snapshot, queue }: { snapshot: TvSnapshot; queue?: TvQueue }) {
  const { t } = useTranslation();
  const tickets = queue?.nextTickets ?? [];
  const remainingCount = (queue?.waitingCount ?? 0) - tickets.length;
  const title = joinDetails(t('display.tv.next'), queue && getQueueLabel(snapshot, queue.name));
  return (
    <TvCard style={styles.fill}>
      <TvCardTitle title={title} />
      {tickets.map(({ id, code, name }) => (
        <ListRow
          key={id}
          lead={code}
          leadColor={isPriorityCode(code) ? 'info' : 'text'}
          text={name}
          height={ROW_HEIGHT}
        />
      ))}
      {tickets.length === 0 && <EmptyText text={t('board.empty.title')} />}
      {tickets.length > 0 && remainingCount > 0 && (
        <TvText size={1.2} weight="500" color="textSecondary">
          {t('display.tv.moreWaiting', { remainingCount })}
        </TvText>
      )}
    </TvCard>
  );
}

/** With `isInRow`, the card shares a row with the next tickets. */
export function Bookings({ snapshot, isInRow }: { snapshot: TvSnapshot; isInRow: boolean }) {
  const { t } = useTranslation();
  return snapshot.bookings.length === 0 ? null : (
    <TvCard style={isInRow && styles.fill}>
      <TvCardTitle title={t('display.tv.bookings')} />
      {snapshot.bookings.map(({ id, start, name, queueName }) => (
        <ListRow
          key={id}
          lead={formatTime(start, snapshot.business.timezone)}
          leadColor="booking"
          text={name ?? queueName}
          height={isInRow ? ROW_HEIGHT : COMPACT_ROW_HEIGHT}
        />
      ))}
    </TvCard>
  );
}

interface RecentCallsProps {
  snapshot: TvSnapshot;
  isLandscape: boolean;
}

export function RecentCalls({ snapshot, isLandscape }: RecentCallsProps) {
  const { t } = useTranslation();
  const unit = useContext(UnitContext);
  return (
    <TvCard style={[styles.recentCalls, { paddingVertical: 0.6 * unit }]}>
      <TvCardTitle title={t('display.tv.recentCalls')} />
      {snapshot.recentCalls.map((call) => {
        const { fontScale, lineCount } = getRecentCallLayout(call, isLandscape);
        return (
          <Fragment key={call.id}>
            <Divider />
            <View style={[styles.row, { gap: 0.5 * unit, minHeight: 2.4 * unit }]}>
              <TvText size={1.7}>{call.code}</TvText>
              <TvText
                size={1.7 * fontScale}
                weight="500"
                numberOfLines={lineCount}
                style={styles.fill}
              >
                {describeRecentCall(snapshot, call)}
              </TvText>
            </View>
          </Fragment>
        );
      })}
      {snapshot.recentCalls.length === 0 && <EmptyText text={t('display.tv.noRecentCalls')} />}
    </TvCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  recentCalls: { flex: 1.2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  empty: { margin: 'auto' },
});
