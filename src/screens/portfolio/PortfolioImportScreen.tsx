import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../api/generated';
import {
  Banner,
  Button,
  ScreenContainer,
  showToast,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { ImportIntroduction } from '../../components/portfolio/import/ImportIntroduction';
import { ImportPreviewList } from '../../components/portfolio/import/ImportPreviewList';
import { useCsvImport } from '../../components/portfolio/import/useCsvImport';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

export function PortfolioImportScreen({ navigation }: RootScreenProps<'PortfolioImport'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { draft, errorMessage, isBusy, chooseFile, changeAnswers, commit } = useCsvImport((count) => {
    showToast({
      tone: 'success',
      message: t('portfolio.import.added', { count, total: formatNumber(count) }),
    });
    if (navigation.isFocused()) navigation.goBack();
  });

  function getCommitProps({ addedRows, skippedRows }: ImportPreview) {
    const count = addedRows.length;
    if (skippedRows.some(({ reason }) => reason === 'needs_answer'))
      return { label: t('portfolio.import.answerFirst'), disabled: true };
    if (count === 0) return { label: t('portfolio.import.nothingToAdd'), disabled: true };
    return { label: t('portfolio.import.commit', { count, total: formatNumber(count) }) };
  }

  return (
    <ScreenContainer testID="import-screen">
      <StackHeader title={t('portfolio.menu.import')} />
      {draft ? (
        <ImportPreviewList draft={draft} onAnswer={changeAnswers} onChangeFile={chooseFile} />
      ) : (
        <ImportIntroduction />
      )}
      <StickyFooter>
        {errorMessage !== undefined && (
          <Banner icon={CircleAlert} color="negative" message={errorMessage} testID="import-error" />
        )}
        {draft ? (
          <Button {...getCommitProps(draft.preview)} isLoading={isBusy} onPress={commit} />
        ) : (
          <Button label={t('portfolio.import.chooseFile')} isLoading={isBusy} onPress={chooseFile} />
        )}
      </StickyFooter>
    </ScreenContainer>
  );
}
