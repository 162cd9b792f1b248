import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import History from 'lucide-react-native/icons/history';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { formatHistoryDate } from '../../../common/format';
import { useGetRegisterHistoryInfiniteQuery, type RegisterSummary } from '../../api/register';
import {
  Button,
  EmptyState,
  Header,
  PullToRefresh,
  QueryState,
  Screen,
  screenStyles,
} from '../../components';
import { useDayKey } from '../../hooks/useDayKey';
import { getCurrentLanguage } from '../../i18n';
import { AmountRow } from './AmountRow';
import { describeDifference } from './describeRegister';

function describeSummary({ differenceCents }: RegisterSummary, t: TFunction) {
  if (differenceCents === null) {
    return { icon: LockOpen, tone: 'brand', details: t('register.states.open') } as const;
  }
  const { icon, tone, message } = describeDifference(differenceCents, t);
  return { icon, tone, details: message };
}

export function RegisterHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useDayKey();
  const historyQuery = useGetRegisterHistoryInfiniteQuery();
  const { hasNextPage, isFetching, isError, fetchNextPage, refetch } = historyQuery;
  const registers = historyQuery.currentData?.pages.flatMap((page) => page.results) ?? [];
  const openRegister = useCallback(
    (registerId: string) => navigation.navigate('PastRegister', { registerId }),
    [navigation],
  );

  return (
    <Screen
      header={
        <Header
          leading="back"
          title={t('register.history.title')}
          subtitle={t('register.history.subtitle')}
        />
      }
    >
      <FlatList
        data={registers}
        initialNumToRender={15}
        contentContainerStyle={screenStyles.content}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
        ListEmptyComponent={
          <QueryState query={historyQuery}>
            {() => (
              <EmptyState
                icon={History}
                title={t('register.history.empty.title')}
                message={t('register.history.empty.message')}
              />
            )}
          </QueryState>
        }
        ListFooterComponent={
          hasNextPage ? (
            <Button
              variant="link"
              label={t(isError ? 'common.retry' : 'register.history.loadMore')}
              isLoading={isFetching}
              onPress={() => fetchNextPage()}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <AmountRow
            {...describeSummary(item, t)}
            id={item.id}
            title={formatHistoryDate(item.dayKey, today, getCurrentLanguage())}
            badge={item.edited ? t('register.badges.edited') : undefined}
            amountCents={item.takingsCents}
            isFirst={index === 0}
            isLast={index === registers.length - 1}
            onPress={openRegister}
          />
        )}
      />
    </Screen>
  );
}
