import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Currency, ImportColumn, ImportColumnField } from '../../../api/generated';
import { zImportColumnField } from '../../../api/generated/zod.gen';
import { assignField, needsCurrency, type ColumnFields } from '../../../domain/portfolio/importAnswers';
import { CURRENCIES } from '../../../i18n/currencies';
import { spacing } from '../../../theme';
import { AppText, Card, Chip, ListRow, ScreenScroll, SectionHeader, Sheet } from '../../common';
import { ImportFileCard } from './ImportFileCard';

type ColumnMappingProps = {
  fileName: string;
  columns: ImportColumn[];
  fields: ColumnFields;
  currency: Currency;
  onChangeFields: (fields: ColumnFields) => void;
  onChangeCurrency: (currency: Currency) => void;
  onChangeFile: () => void;
};

const formatSamples = (column: ImportColumn | undefined) =>
  column?.samples.map((sample) => sample || '–').join('\n');

/** Lists the columns of an unknown file with their first values, and lets the user say what each one holds. */
export function ColumnMapping({
  fileName,
  columns,
  fields,
  currency,
  onChangeFields,
  onChangeCurrency,
  onChangeFile,
}: ColumnMappingProps) {
  const { t } = useTranslation();
  // editedIndex outlives isSheetOpen, so that the sheet keeps its title while it closes.
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getColumnName = (index: number) =>
    columns[index]?.name || t('portfolio.import.columns.unnamed', { position: index + 1 });
  const getFieldName = (field: ImportColumnField | null) => t(`portfolio.import.fields.${field ?? 'none'}`);

  function openSheet(index: number) {
    setEditedIndex(index);
    setIsSheetOpen(true);
  }

  function selectField(field: ImportColumnField | null) {
    onChangeFields(assignField(fields, editedIndex, field));
    setIsSheetOpen(false);
  }

  return (
    <ScreenScroll>
      <ImportFileCard fileName={fileName} format="custom" onChangeFile={onChangeFile} />
      <SectionHeader title={t('portfolio.import.columns.title')} />
      <AppText color="textSecondary">{t('portfolio.import.columns.explanation')}</AppText>
      <Card variant="list">
        {columns.map((column, index) => (
          <ListRow
            key={index}
            title={getColumnName(index)}
            subtitle={formatSamples(column)}
            value={getFieldName(fields[index] ?? null)}
            valueColor={fields[index] ? 'accent' : 'textTertiary'}
            hasChevron
            hasDivider={index < columns.length - 1}
            onPress={() => openSheet(index)}
            testID={`import-column-${index}`}
          />
        ))}
      </Card>
      {needsCurrency(fields) && (
        <>
          <SectionHeader title={t('portfolio.import.columns.currency')} />
          <AppText variant="bodySmall" color="textSecondary">
            {t('portfolio.import.columns.currencyHint')}
          </AppText>
          <View style={styles.chips}>
            {CURRENCIES.map((code) => (
              <Chip
                key={code}
                label={code}
                isSelected={code === currency}
                onPress={() => onChangeCurrency(code)}
              />
            ))}
          </View>
        </>
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={getColumnName(editedIndex)}>
        <AppText variant="bodySmall" color="textSecondary">
          {formatSamples(columns[editedIndex])}
        </AppText>
        <View style={styles.chips}>
          {[...zImportColumnField.options, null].map((field) => (
            <Chip
              key={String(field)}
              label={getFieldName(field)}
              isSelected={field === fields[editedIndex]}
              onPress={() => selectField(field)}
            />
          ))}
        </View>
      </Sheet>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
