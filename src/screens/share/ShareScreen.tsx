import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { DrawerNavigationProp } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { useGetBoardQuery } from '../../api/board';
import {
  ChoiceChips,
  Header,
  QueryState,
  ScrollScreen,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { useSubscription } from '../../hooks/useSubscription';
import type { DrawerParamList } from '../../navigation/routes';
import { radius } from '../../theme';
import { findChosenItem } from '../board/boardModel';
import { NoQueuesState } from '../queues/NoQueuesState';
import { Paywall } from '../subscription/Paywall';
import { LinkRows } from './LinkRows';
import { PosterButton } from './PosterButton';
import { QueueQrCard } from './QueueQrCard';

const SKELETON = (
  <>
    <SkeletonBlock height={360} borderRadius={radius.card} />
    <SkeletonRows rowCount={2} />
  </>
);

export function ShareScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<DrawerNavigationProp<DrawerParamList, 'Share'>>();
  const { params } = useRoute<RouteProp<DrawerParamList, 'Share'>>();
  const subscription = useSubscription();
  const boardQuery = useGetBoardQuery();
  const queue = findChosenItem(boardQuery.currentData?.queues, params?.queueId ?? null);
  const header = <Header leading="menu" title={t('share.title')} />;

  if (subscription?.status === 'expired') {
    return <Paywall header={header} />;
  }
  return (
    <ScrollScreen
      header={header}
      footer={queue && <PosterButton queue={queue} />}
      onRefresh={boardQuery.refetch}
    >
      <QueryState query={boardQuery} skeleton={SKELETON}>
        {({ business, queues }) =>
          queue ? (
            <>
              {queues.length > 1 && (
                <ChoiceChips
                  label={t('share.queue')}
                  options={queues.map(({ id, name }) => ({ value: id, label: name }))}
                  value={queue.id}
                  onChange={(queueId) => navigation.setParams({ queueId })}
                />
              )}
              <QueueQrCard business={business} queue={queue} />
              <LinkRows business={business} queue={queue} />
            </>
          ) : (
            <NoQueuesState />
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
