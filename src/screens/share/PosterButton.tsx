import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import type { BoardQueue } from '../../api/board';
import { useDownloadFileMutation } from '../../api/download';
import { Button, screenStyles } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { preferencesChanged } from '../../features/preferences';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch } from '../../store';

export function PosterButton({ queue }: { queue: BoardQueue }) {
  const { t, i18n } = useTranslation();
  const { sharing } = useAdapters();
  const dispatch = useAppDispatch();
  const { business } = useAccount();
  const [downloadFile, { isLoading }] = useDownloadFileMutation();

  async function sharePoster() {
    const base64Content = await downloadFile({
      url: `/queues/${queue.id}/poster`,
      params: { language: i18n.language },
    }).unwrap();
    await sharing.shareFile({
      fileName: t('share.posterFileName', { letter: queue.letter }),
      mimeType: 'application/pdf',
      base64Content,
    });
    dispatch(preferencesChanged({ printedPosterBusinessId: business?.id ?? null }));
  }

  return (
    <Button
      label={t('share.printPoster')}
      icon={Printer}
      size="large"
      isLoading={isLoading}
      style={screenStyles.mainAction}
      onPress={() => sharePoster().catch(showErrorToast)}
    />
  );
}
