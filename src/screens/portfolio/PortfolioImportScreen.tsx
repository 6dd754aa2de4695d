import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  DiscardChangesDialog,
  ScreenContainer,
  showToast,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { ColumnMapping } from '../../components/portfolio/import/ColumnMapping';
import { ImportIntroduction } from '../../components/portfolio/import/ImportIntroduction';
import { ImportPreviewList } from '../../components/portfolio/import/ImportPreviewList';
import { PreviewAction } from '../../components/portfolio/import/PreviewAction';
import { useCsvImport } from '../../components/portfolio/import/useCsvImport';
import { findMissingField } from '../../domain/portfolio/importAnswers';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';

export function PortfolioImportScreen({ navigation }: RootScreenProps<'PortfolioImport'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { step, errorMessage, isBusy, isPreviewOutdated, chooseFile, changeAnswers, ...actions } =
    useCsvImport();
  const answers = 'answers' in step ? step.answers : {};
  const displayCurrency = useCurrencyConverter().currency;
  const { columnFields = [], currency = displayCurrency } = answers;
  const hasUnsavedAnswers =
    step.name === 'preview' && step.preview.addedRows.length > 0 && Object.keys(answers).length > 0;

  const finishImport = useEffectEvent((count: number) => {
    showToast({
      tone: 'success',
      message: t('portfolio.import.added', { count, total: formatNumber(count) }),
    });
    if (navigation.isFocused()) navigation.goBack();
  });
  useEffect(() => {
    if (step.name === 'imported') finishImport(step.addedCount);
  }, [step]);

  function renderContent() {
    if (step.name === 'preview') {
      return (
        <ImportPreviewList
          fileName={step.file.fileName}
          preview={step.preview}
          answers={answers}
          onChangeAnswers={changeAnswers}
          onChangeFile={chooseFile}
          onEditColumns={actions.editColumns}
        />
      );
    }
    if (step.name !== 'columns') return <ImportIntroduction />;
    return (
      <ColumnMapping
        fileName={step.file.fileName}
        columns={step.columns}
        fields={columnFields}
        currency={currency}
        onChangeFields={(fields) => changeAnswers({ ...answers, columnFields: fields })}
        onChangeCurrency={(code) => changeAnswers({ ...answers, currency: code })}
        onChangeFile={chooseFile}
      />
    );
  }

  function renderAction() {
    if (isPreviewOutdated && errorMessage !== undefined)
      return <Button label={t('common.retry')} onPress={actions.retryPreview} />;
    if (step.name === 'preview') {
      return (
        <PreviewAction
          preview={step.preview}
          isLoading={isBusy || isPreviewOutdated}
          onCommit={actions.commitImport}
          onDone={navigation.goBack}
        />
      );
    }
    if (step.name !== 'columns')
      return <Button label={t('portfolio.import.chooseFile')} isLoading={isBusy} onPress={chooseFile} />;
    const missingField = findMissingField(columnFields);
    return (
      <>
        {missingField && (
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {t('portfolio.import.columns.missing', { field: t(`portfolio.import.fields.${missingField}`) })}
          </AppText>
        )}
        <Button
          label={t('portfolio.import.columns.confirm')}
          disabled={missingField !== undefined}
          isLoading={isBusy}
          onPress={() => actions.confirmColumns({ ...answers, currency })}
        />
      </>
    );
  }

  return (
    <ScreenContainer testID="import-screen">
      <StackHeader title={t('portfolio.menu.import')} />
      {renderContent()}
      <StickyFooter>
        {errorMessage !== undefined && (
          <Banner icon={CircleAlert} color="negative" message={errorMessage} testID="import-error" />
        )}
        {renderAction()}
      </StickyFooter>
      <DiscardChangesDialog hasUnsavedChanges={hasUnsavedAnswers} />
    </ScreenContainer>
  );
}
