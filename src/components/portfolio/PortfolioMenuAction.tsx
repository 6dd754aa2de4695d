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
import { useAppDispatch } from '../../store/hooks';
import { synchronizeWrites } from '../../store/writeQueue/synchronize';
import { useColors } from '../../theme';
import { HeaderAction, IconTile, ListRow, Sheet, showErrorToast, useOnlineGuard } from '../common';

export function PortfolioMenuAction({ canExport }: { canExport: boolean }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [requestExport, { isLoading }] = useExportPortfolioMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function exportCsv() {
    if (!checkOnline(t('portfolio.menu.needsConnection'))) return;
    try {
      // The server writes the file, so it has to receive the waiting writes first.
      await dispatch(synchronizeWrites());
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
              onPress={isLoading ? undefined : () => void exportCsv()}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
