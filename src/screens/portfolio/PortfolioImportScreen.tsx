import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../api/generated';
import {
  AppText,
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
import type { RootScreenProps } from '../../routes/routes';

export function PortfolioImportScreen({ navigation }: RootScreenProps<'PortfolioImport'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { draft, errorMessage, isBusy, chooseFile, changeAnswers, commitImport } = useCsvImport((count) => {
    showToast({
      tone: 'success',
      message: t('portfolio.import.added', { count, total: formatNumber(count) }),
    });
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderPreviewAction({ addedRows, skippedRows }: ImportPreview) {
    const count = addedRows.length;
    if (skippedRows.some(({ reason }) => reason === 'needs_answer'))
      return (
        <Button
          label={t('portfolio.import.answerFirst')}
          disabled
          isLoading={isBusy}
          onPress={commitImport}
        />
      );
    if (count > 0) {
      const label = t('portfolio.import.commit', { count, total: formatNumber(count) });
      return <Button label={label} isLoading={isBusy} onPress={commitImport} />;
    }
    return (
      <>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('portfolio.import.nothingToAdd')}
        </AppText>
        <Button label={t('common.done')} variant="secondary" isLoading={isBusy} onPress={navigation.goBack} />
      </>
    );
  }

  return (
    <ScreenContainer testID="import-screen">
      <StackHeader title={t('portfolio.menu.import')} />
      {draft ? (
        <ImportPreviewList
          draft={draft}
          errorMessage={errorMessage}
          onAnswer={changeAnswers}
          onChangeFile={chooseFile}
        />
      ) : (
        <ImportIntroduction />
      )}
      <StickyFooter>
        {errorMessage !== undefined && (
          <Banner icon={CircleAlert} color="negative" message={errorMessage} testID="import-error" />
        )}
        {draft ? (
          renderPreviewAction(draft.preview)
        ) : (
          <Button label={t('portfolio.import.chooseFile')} isLoading={isBusy} onPress={chooseFile} />
        )}
      </StickyFooter>
    </ScreenContainer>
  );
}
