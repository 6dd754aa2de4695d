import { lightFormat } from 'date-fns/lightFormat';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useExportTradesMutation } from '../../store/api/journalApi';
import { HeaderAction, showErrorToast, useOnlineGuard } from '../common';

export function ExportTradesAction() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const checkOnline = useOnlineGuard();
  const [requestExport, { isLoading }] = useExportTradesMutation();

  async function shareExport() {
    if (!checkOnline(t('statistics.exportOffline'))) return;
    try {
      const { csv } = await requestExport().unwrap();
      await sharing.shareCsvFile({
        baseName: `paperwick-mock-trades-${lightFormat(new Date(), 'yyyy-MM-dd')}`,
        text: csv,
      });
    } catch (error) {
      showErrorToast(error, t, () => void shareExport());
    }
  }

  return (
    <HeaderAction
      icon={Download}
      accessibilityLabel={t('statistics.export')}
      disabled={isLoading}
      onPress={() => void shareExport()}
    />
  );
}
