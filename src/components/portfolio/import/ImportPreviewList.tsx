import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportAnswers, ImportRow, SkippedImportRow } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import {
  AppText,
  Banner,
  Card,
  IconTile,
  ListRow,
  RecyclingList,
  Switch,
  TextButton,
  TextTabs,
} from '../../common';
import { FORMAT_NAMES } from './formatNames';
import { ImportQuestions } from './ImportQuestions';
import { ImportedRow, SkippedRow } from './ImportRows';
import { MissingPriceSheet } from './MissingPriceSheet';
import type { ImportDraft } from './useCsvImport';

const TABS = ['addedRows', 'skippedRows', 'existingRows'] as const;

type ImportPreviewListProps = {
  draft: ImportDraft;
  errorMessage: string | undefined;
  /** Resolves to true once the preview includes `changes`. */
  onAnswer: (changes: ImportAnswers) => Promise<boolean>;
  onChangeFile: () => void;
};

export function ImportPreviewList({ draft, errorMessage, onAnswer, onChangeFile }: ImportPreviewListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { preview, answers } = draft;
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>();
  const tabs = TABS.filter((name) => preview[name].length > 0);
  const tab = tabs.find((name) => name === chosenTab) ?? tabs[0] ?? 'addedRows';
  const hasEstimates =
    answers.skipEstimated || preview.addedRows.some(({ isPriceEstimated }) => isPriceEstimated);

  // unpricedRow outlives isPriceSheetOpen, so that the sheet keeps its texts while it closes.
  const [unpricedRow, setUnpricedRow] = useState<SkippedImportRow>();
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);

  function openPriceSheet(row: SkippedImportRow) {
    // The list stays on this tab after the first row moves to addedRows.
    setChosenTab('skippedRows');
    setUnpricedRow(row);
    setIsPriceSheetOpen(true);
  }

  async function submitPrice(priceUsd: string) {
    if (!unpricedRow?.missingPrice) return;
    const prices = [...(answers.prices ?? []), { ...unpricedRow.missingPrice, priceUsd }];
    if (await onAnswer({ prices })) setIsPriceSheetOpen(false);
  }

  const header = (
    <View style={styles.header}>
      <Card variant="list">
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={draft.fileName}
          subtitle={FORMAT_NAMES[preview.format]}
          isTruncated
          trailing={<TextButton label={t('portfolio.import.changeFile')} onPress={onChangeFile} />}
          hasDivider={hasEstimates}
        />
        {hasEstimates && (
          <ListRow
            title={t('portfolio.import.includeEstimates')}
            subtitle={t('portfolio.import.estimatesExplanation')}
            trailing={
              <Switch
                accessibilityLabel={t('portfolio.import.includeEstimates')}
                value={!answers.skipEstimated}
                onValueChange={(value) => void onAnswer({ skipEstimated: !value })}
              />
            }
            hasDivider={false}
          />
        )}
      </Card>
      <ImportQuestions draft={draft} onAnswer={onAnswer} />
      <AppText variant="bodySmall" color="textTertiary">
        {t('portfolio.import.feesNote')}
      </AppText>
      {preview.shortenedNoteCount > 0 && (
        <Banner
          icon={Info}
          message={t('portfolio.import.shortenedNotes', { count: preview.shortenedNoteCount })}
        />
      )}
      <TextTabs
        options={tabs.map((value) => ({
          value,
          label: t(`portfolio.import.tabs.${value}`, { total: formatNumber(preview[value].length) }),
        }))}
        value={tab}
        onChange={setChosenTab}
      />
    </View>
  );

  return (
    <>
      <RecyclingList<ImportRow | SkippedImportRow>
        data={preview[tab]}
        getItemType={() => tab}
        renderItem={({ item }) =>
          'reason' in item ? (
            <SkippedRow row={item} onEnterPrice={() => openPriceSheet(item)} />
          ) : (
            <ImportedRow row={item} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText color="textTertiary" align="center" style={styles.empty}>
            {t('portfolio.import.noRows')}
          </AppText>
        }
      />
      {unpricedRow?.missingPrice && (
        <MissingPriceSheet
          isOpen={isPriceSheetOpen}
          symbol={unpricedRow.text}
          date={unpricedRow.missingPrice.date}
          submitError={errorMessage}
          onSubmit={submitPrice}
          onClose={() => setIsPriceSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen },
  empty: { padding: spacing.xxl },
});
