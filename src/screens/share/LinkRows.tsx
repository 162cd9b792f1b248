import { useTranslation } from 'react-i18next';

import type { BoardQueue } from '../../api/board';
import type { Business } from '../../api/business';
import { RowGroup } from '../../components';
import { CopyRow, ShareRow } from '../../components/sharingRows';
import { showErrorToast } from '../../components/showErrorToast';

export function LinkRows({ business, queue }: { business: Business; queue: BoardQueue }) {
  const { t } = useTranslation();
  const businessName = business.name;
  const url = queue.publicUrl;
  return (
    <RowGroup>
      <ShareRow
        label={t('board.queue.share')}
        hint={t('share.linkHint')}
        text={t('board.queue.shareMessage', { businessName, url })}
        onError={showErrorToast}
      />
      <CopyRow
        label={t('board.queue.copy')}
        copiedLabel={t('board.queue.copied')}
        hint={url}
        text={url}
      />
      {business.modules.agenda && (
        <ShareRow
          label={t('share.booking.label')}
          hint={t('share.booking.hint')}
          text={t('share.booking.message', { businessName, url: `${url}/book` })}
          onError={showErrorToast}
        />
      )}
    </RowGroup>
  );
}
