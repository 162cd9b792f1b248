import ChartColumn from 'lucide-react-native/icons/chart-column';
import LogOut from 'lucide-react-native/icons/log-out';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { formatIsoDate } from '../../../common/format';
import type { DayStatistics } from '../../api/statistics';
import { EmptyState, StatCard, StatCardRow } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { formatDifference, formatWait, roundToMinutes } from './figures';
import { HourChart } from './HourChart';
import { RankingCard } from './RankingCard';

export function DayOverview({ statistics }: { statistics: DayStatistics }) {
  const { t, i18n } = useTranslation();
  const isRegisterOn = useAccount().business?.modules.register;
  const { date, joinCount, servedCount, averageWaitSeconds, previousWeek } = statistics;

  if (joinCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
      />
    );
  }

  function describeChange(difference: number, unit = ''): string {
    const weekday = formatIsoDate(date, i18n.language, 'weekday');
    return difference === 0
      ? t('statistics.unchanged')
      : t('statistics.change', { weekday, difference: formatDifference(difference) + unit });
  }

  function describeWaitChange(): string | undefined {
    const previousWaitSeconds = previousWeek?.averageWaitSeconds ?? null;
    if (averageWaitSeconds === null || previousWaitSeconds === null) {
      return undefined;
    }
    const difference = roundToMinutes(averageWaitSeconds) - roundToMinutes(previousWaitSeconds);
    return describeChange(difference, ' min');
  }

  const describeShare = (count: number) =>
    t('statistics.share', { percent: Math.round((count / joinCount) * 100) });

  return (
    <>
      <StatCardRow>
        <StatCard
          icon={Users}
          label={t('statistics.served')}
          value={String(servedCount)}
          hint={previousWeek ? describeChange(servedCount - previousWeek.servedCount) : undefined}
        />
        <StatCard
          icon={Timer}
          tone="info"
          label={t('statistics.averageWait')}
          value={formatWait(averageWaitSeconds)}
          hint={describeWaitChange()}
        />
      </StatCardRow>
      <StatCardRow>
        <StatCard
          icon={UserX}
          tone="danger"
          label={t('statistics.noShows')}
          value={String(statistics.noShowCount)}
          hint={describeShare(statistics.noShowCount)}
        />
        <StatCard
          icon={LogOut}
          tone="warning"
          label={t('statistics.gaveUps')}
          value={String(statistics.gaveUpCount)}
          hint={describeShare(statistics.gaveUpCount)}
        />
      </StatCardRow>
      <HourChart hours={statistics.joinCountByHour} />
      <RankingCard
        title={t('statistics.byService.title')}
        rows={statistics.servedCountByService}
        emptyMessage={t(
          isRegisterOn ? 'statistics.byService.empty' : 'statistics.byService.registerOff',
        )}
      />
      <RankingCard
        title={t('statistics.byAttendant.title')}
        rows={statistics.servedCountByAttendant}
        emptyMessage={t('statistics.byAttendant.empty')}
      />
    </>
  );
}
