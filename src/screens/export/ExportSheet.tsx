import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { operations } from '../../../common/api/schema';
import { useAdapters } from '../../adapters';
import { useDownloadFileMutation } from '../../api/download';
import { getErrorMessage } from '../../api/formErrors';
import { Row, RowGroup, Sheet, type IconComponent } from '../../components';
import { MonthStepper } from '../../components/MonthStepper';
import { getCurrentLanguage } from '../../i18n';
import { useTheme, type Tone } from '../../theme';

type Table = operations['exportRetrieve']['parameters']['query']['table'];

const TABLE_ROWS: { table: Table; icon: IconComponent; tone: Tone }[] = [
  { table: 'takings', icon: TrendingUp, tone: 'success' },
  { table: 'cashMoves', icon: HandCoins, tone: 'warning' },
  { table: 'expenses', icon: Receipt, tone: 'booking' },
  { table: 'tickets', icon: Ticket, tone: 'info' },
];

export function ExportSheet({ initialMonth, onClose }: { initialMonth: string; onClose(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useAdapters();
  const [downloadFile] = useDownloadFileMutation();
  const [month, setMonth] = useState(initialMonth);
  const [activeTable, setActiveTable] = useState<Table | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareTable(table: Table): Promise<void> {
    setActiveTable(table);
    setErrorMessage(undefined);
    try {
      const params = { table, month, language: getCurrentLanguage() };
      await sharing.shareFile({
        fileName: `${t(`csvExport.${table}.fileName`)}-${month}.csv`,
        mimeType: 'text/csv',
        base64Content: await downloadFile({ url: '/export', params }).unwrap(),
      });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setActiveTable(null);
  }

  return (
    <Sheet
      title={t('csvExport.title')}
      subtitle={t('csvExport.hint')}
      error={errorMessage}
      onClose={onClose}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <RowGroup>
        {TABLE_ROWS.map(({ table, icon, tone }) => (
          <Row
            key={table}
            icon={icon}
            tone={tone}
            label={t(`csvExport.${table}.label`)}
            hint={t(`csvExport.${table}.hint`)}
            isDisabled={activeTable !== null}
            trailing={table === activeTable && <ActivityIndicator color={colors.brand} />}
            onPress={() => shareTable(table)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
