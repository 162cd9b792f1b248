import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardQueue } from '../../api/board';
import type { Business } from '../../api/business';
import { getErrorMessage } from '../../api/formErrors';
import { usePauseQueueMutation } from '../../api/queues';
import { Button, Notice, RowGroup, Sheet, SwitchRow } from '../../components';
import { CopyRow, ShareRow } from '../../components/sharingRows';
import { useIsOffline } from '../../features/connection';
import { useAccount } from '../../hooks/useAccount';

interface QueueSheetProps {
  queue: BoardQueue;
  business: Business;
  onClose(): void;
}

/** The queue's public link, and the switch that pauses joins through it. */
export function QueueSheet({ queue, business, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const isOffline = useIsOffline();
  const [pauseQueue, pause] = usePauseQueueMutation();
  const [shareError, setShareError] = useState<unknown>();

  const isExpired = business.subscription.status === 'expired';
  const error = pause.error ?? shareError;
  const shareMessage = t('board.queue.shareMessage', {
    businessName: business.name,
    url: queue.publicUrl,
  });

  const subscribeButton = (
    <Button
      label={t('subscription.purchase')}
      size="large"
      onPress={() => {
        onClose();
        navigation.navigate('Subscription');
      }}
    />
  );

  return (
    <Sheet
      title={queue.name}
      subtitle={isExpired ? undefined : t('board.queue.subtitle')}
      error={error ? getErrorMessage(error) : undefined}
      footer={isExpired && isOwner && subscribeButton}
      onClose={onClose}
    >
      {isExpired ? (
        <Notice tone="warning" message={t('board.queue.expired')} />
      ) : (
        <RowGroup>
          <ShareRow label={t('board.queue.share')} text={shareMessage} onError={setShareError} />
          <CopyRow
            label={t('board.queue.copy')}
            copiedLabel={t('board.queue.copied')}
            hint={queue.publicUrl}
            text={queue.publicUrl}
          />
          <SwitchRow
            icon={CirclePause}
            tone="warning"
            label={t('board.queue.pause')}
            hint={t(isOffline ? 'errors.network_error' : 'board.queue.pauseHint')}
            value={pause.isLoading ? Boolean(pause.originalArgs?.isPaused) : queue.isPaused}
            isDisabled={isOffline}
            onChange={(isPaused) => pauseQueue({ id: queue.id, isPaused })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
