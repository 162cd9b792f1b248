import Share from 'lucide-react-native/icons/share';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getMonth } from '../../../common/months';
import {
  useGetDayStatisticsQuery,
  useGetHistoryInfiniteQuery,
  type DayTotals,
} from '../../api/statistics';
import {
  Button,
  PullToRefresh,
  QueryState,
  Row,
  RowGroup,
  Screen,
  screenStyles,
  SectionLabel,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StatCardRow,
} from '../../components';
import { useDayKey } from '../../hooks/useDayKey';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { radius, spacing } from '../../theme';
import { ExportSheet } from '../export/ExportSheet';
import { DayOverview } from './DayOverview';
import { HistoryRow } from './HistoryRow';
import { StatisticsHeader } from './StatisticsHeader';

const SKELETON = (
  <>
    <StatCardRowSkeleton />
    <StatCardRowSkeleton />
    <SkeletonBlock height={210} borderRadius={radius.card} />
    <SkeletonBlock height={150} borderRadius={radius.card} />
  </>
);

function StatCardRowSkeleton() {
  const card = (
    <View style={styles.statCard}>
      <SkeletonBlock height={104} borderRadius={radius.stat} />
    </View>
  );
  return (
    <StatCardRow>
      {card}
      {card}
    </StatCardRow>
  );
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const today = useDayKey();
  // Null follows the current day past midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const listRef = useRef<FlatList<DayTotals>>(null);
  const date = pickedDate ?? today;
  const dayQuery = useGetDayStatisticsQuery(date);
  const historyQuery = useGetHistoryInfiniteQuery(today);
  useRefetchOnBusinessChange(dayQuery.refetch);

  const pages = historyQuery.currentData?.pages;
  const earlierDays = useMemo(
    () => pages?.flatMap(({ results }) => results).filter((day) => day.date < today) ?? [],
    [pages, today],
  );

  const showDay = useCallback(
    (newDate: string) => {
      setPickedDate(newDate === today ? null : newDate);
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [today],
  );

  function loadMoreDays(): void {
    if (historyQuery.hasNextPage && !historyQuery.isFetching && !historyQuery.isError) {
      historyQuery.fetchNextPage();
    }
  }

  const overview = (
    <View style={styles.overview}>
      <QueryState query={dayQuery} skeleton={SKELETON}>
        {(statistics) => <DayOverview statistics={statistics} />}
      </QueryState>
      <RowGroup>
        <Row
          icon={Share}
          label={t('csvExport.title')}
          hint={t('csvExport.hint')}
          onPress={() => setIsExporting(true)}
        />
      </RowGroup>
      {earlierDays.length > 0 && (
        <View style={styles.historyLabel}>
          <SectionLabel label={t('statistics.history.title')} />
        </View>
      )}
    </View>
  );

  const historyStatus = (
    <View style={styles.historyStatus}>
      {historyQuery.isFetching && (!pages || historyQuery.isFetchingNextPage) && (
        <Skeleton>
          <SkeletonRows rowCount={2} />
        </Skeleton>
      )}
      {historyQuery.isError && (!pages || historyQuery.hasNextPage) && (
        <Button
          label={t('statistics.history.load')}
          variant="secondary"
          onPress={() => (pages ? historyQuery.fetchNextPage() : historyQuery.refetch())}
        />
      )}
    </View>
  );

  return (
    <Screen header={<StatisticsHeader date={date} today={today} onDateChange={showDay} />}>
      <FlatList
        ref={listRef}
        data={earlierDays}
        keyExtractor={(day) => day.date}
        contentContainerStyle={screenStyles.content}
        refreshControl={
          <PullToRefresh
            onRefresh={() => Promise.all([dayQuery.refetch(), historyQuery.refetch()])}
          />
        }
        ListHeaderComponent={overview}
        ListFooterComponent={historyStatus}
        onEndReached={loadMoreDays}
        renderItem={({ item, index }) => (
          <HistoryRow
            totals={item}
            today={today}
            isFirst={index === 0}
            isLast={index === earlierDays.length - 1}
            onPress={showDay}
          />
        )}
      />
      {isExporting && (
        <ExportSheet initialMonth={getMonth(date)} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
  statCard: { flex: 1 },
  historyLabel: { paddingTop: 10, paddingBottom: spacing.sm },
  historyStatus: { paddingTop: spacing.md },
});
