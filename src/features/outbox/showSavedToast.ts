import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';
import type { WriteOutcome } from './submitWrite';

/** Confirms a write: with `getSentTitle` when the server has it, or as stored for sending later. */
export function showSavedToast<Data>(
  outcome: WriteOutcome<Data>,
  getSentTitle: (data: Data) => string = () => i18n.t('common.saved'),
): void {
  if (outcome.status === 'sent') {
    showToast({ title: getSentTitle(outcome.data) });
  } else {
    showToast({
      title: i18n.t('outbox.queued.title'),
      message: i18n.t('outbox.queued.message'),
      tone: 'warning',
      icon: CloudUpload,
    });
  }
}
