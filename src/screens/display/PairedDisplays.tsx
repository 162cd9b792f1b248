import Tv from 'lucide-react-native/icons/tv';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../common/format';
import { useGetDisplaysQuery, useRevokeDisplayMutation, type Display } from '../../api/displays';
import { getErrorMessage } from '../../api/formErrors';
import { ConfirmSheet, EmptyState, IconButton, QueryState, Row, RowGroup } from '../../components';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { i18n } from '../../i18n';
import { DISPLAY_ICONS } from './displayKinds';

function getDisplayName({ kind, name, isApp }: Display): string {
  return isApp
    ? i18n.t('display.paired.appName', { name })
    : name || i18n.t(`display.kinds.${kind}`);
}

function RevokeSheet({ display, onClose }: { display: Display; onClose(): void }) {
  const { t } = useTranslation();
  const [revokeDisplay, { isLoading, error }] = useRevokeDisplayMutation();
  return (
    <ConfirmSheet
      title={t('display.paired.revokeTitle', { name: getDisplayName(display) })}
      message={t('display.paired.revokeMessage')}
      confirmLabel={t('display.paired.revoke')}
      isDestructive
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={async () => (await revokeDisplay(display.id)).error ?? onClose()}
      onClose={onClose}
    />
  );
}

export function PairedDisplays({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const query = useGetDisplaysQuery();
  const [displayToRevoke, setDisplayToRevoke] = useState<Display>();
  useRefetchOnBusinessChange(query.refetch);

  const renderDisplay = (display: Display) => (
    <Row
      key={display.id}
      icon={DISPLAY_ICONS[display.kind]}
      tone="success"
      label={getDisplayName(display)}
      hint={t('display.paired.hint', {
        kind: t(`display.kinds.${display.kind}`),
        date: formatDate(display.createdAt, timeZone, i18n.language, 'numeric'),
      })}
      trailing={
        <IconButton
          icon={Unplug}
          variant="dangerLink"
          label={t('display.paired.revokeLabel', { name: getDisplayName(display) })}
          onPress={() => setDisplayToRevoke(display)}
        />
      }
    />
  );

  return (
    <>
      <QueryState query={query}>
        {(displays) =>
          displays.length > 0 ? (
            <RowGroup title={t('display.paired.title')}>{displays.map(renderDisplay)}</RowGroup>
          ) : (
            <EmptyState
              icon={Tv}
              title={t('display.paired.emptyTitle')}
              message={t('display.paired.emptyMessage')}
            />
          )
        }
      </QueryState>
      {displayToRevoke && (
        <RevokeSheet display={displayToRevoke} onClose={() => setDisplayToRevoke(undefined)} />
      )}
    </>
  );
}
