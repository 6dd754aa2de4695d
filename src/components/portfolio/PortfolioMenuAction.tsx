import { useNavigation } from '@react-navigation/native';
import { lightFormat } from 'date-fns/lightFormat';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useExportPortfolioMutation } from '../../store/api/portfolioApi';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectUnsentTransactionCount } from '../../store/writeQueue/selectors';
import { synchronizeWrites } from '../../store/writeQueue/synchronize';
import { useColors } from '../../theme';
import {
  ConfirmDialog,
  HeaderAction,
  IconTile,
  ListRow,
  Sheet,
  showErrorToast,
  useOnlineGuard,
} from '../common';

export function PortfolioMenuAction({ canExport }: { canExport: boolean }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [requestExport, { isLoading }] = useExportPortfolioMutation();
  const store = useAppStore();
  const [isOpen, setIsOpen] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  async function exportCsv() {
    setUnsentCount(0);
    try {
      const { csv } = await requestExport().unwrap();
      setIsOpen(false);
      await sharing.shareCsvFile({
        baseName: `paperwick-portfolio-${lightFormat(new Date(), 'yyyy-MM-dd')}`,
        text: csv,
      });
    } catch (error) {
      showErrorToast(error, t);
    }
  }

  async function startExport() {
    if (!checkOnline(t('portfolio.menu.needsConnection'))) return;
    // The server writes the file, so it has to receive the waiting writes first.
    await dispatch(synchronizeWrites());
    const count = selectUnsentTransactionCount(store.getState());
    if (count === 0) return exportCsv();
    setIsOpen(false);
    setUnsentCount(count);
  }

  function openImport() {
    setIsOpen(false);
    navigation.navigate('PortfolioImport');
  }

  return (
    <>
      <HeaderAction
        icon={Ellipsis}
        accessibilityLabel={t('portfolio.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('portfolio.menu.title')}>
        <View>
          <ListRow
            leading={<IconTile icon={FileDown} />}
            title={t('portfolio.menu.import')}
            subtitle={t('portfolio.menu.importSources')}
            hasDivider={canExport}
            hasChevron
            onPress={openImport}
          />
          {canExport && (
            <ListRow
              leading={<IconTile icon={Share} />}
              title={t('portfolio.menu.export')}
              subtitle={t('portfolio.menu.exportDescription')}
              hasDivider={false}
              trailing={isLoading && <ActivityIndicator color={colors.accentText} />}
              onPress={isLoading ? undefined : () => void startExport()}
            />
          )}
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={unsentCount > 0}
        title={t('portfolio.menu.unsentTitle')}
        message={t('portfolio.menu.unsentMessage', { count: unsentCount })}
        confirmLabel={t('portfolio.menu.exportAnyway')}
        onConfirm={() => void exportCsv()}
        onCancel={() => setUnsentCount(0)}
      />
    </>
  );
}
