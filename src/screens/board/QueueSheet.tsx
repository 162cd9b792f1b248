import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import type { BoardQueue } from '../../api/board';
import type { Business } from '../../api/business';
import { getErrorMessage } from '../../api/formErrors';
import { usePauseQueueMutation } from '../../api/queues';
import { Notice, Row, RowGroup, Sheet, SwitchRow } from '../../components';
import { useIsOffline } from '../../features/connection';

interface QueueSheetProps {
  queue: BoardQueue;
  business: Business;
  onClose(): void;
}

/** The queue's public link, and the switch that pauses joins through it. */
export function QueueSheet({ queue, business, onClose }: QueueSheetProps) {
  const { t } = useTranslation();
  const { sharing, clipboard } = useAdapters();
  const isOffline = useIsOffline();
  const [pauseQueue, pause] = usePauseQueueMutation();
  const [isCopied, setIsCopied] = useState(false);
  const [shareError, setShareError] = useState<unknown>();

  const error = pause.error ?? shareError;
  const shareMessage = t('board.queue.shareMessage', {
    businessName: business.name,
    url: queue.publicUrl,
  });

  return (
    <Sheet
      title={queue.name}
      subtitle={t('board.queue.subtitle')}
      error={error ? getErrorMessage(error) : undefined}
      onClose={onClose}
    >
      {business.subscription.status === 'expired' ? (
        <Notice tone="warning" message={t('board.queue.expired')} />
      ) : (
        <RowGroup>
          <Row
            icon={Share2}
            label={t('board.queue.share')}
            hasChevron={false}
            onPress={() => sharing.shareText(shareMessage).catch(setShareError)}
          />
          <Row
            icon={isCopied ? Check : Copy}
            tone={isCopied ? 'success' : 'brand'}
            label={t(isCopied ? 'board.queue.copied' : 'board.queue.copy')}
            hint={queue.publicUrl}
            hasChevron={false}
            onPress={() => {
              clipboard.copyText(queue.publicUrl);
              setIsCopied(true);
            }}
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
