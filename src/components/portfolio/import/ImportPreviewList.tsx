import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ImportAnswers,
  ImportHolding,
  ImportPreview,
  ImportRow,
  SkippedImportRow,
} from '../../../api/generated';
import { toggleLine } from '../../../domain/portfolio/importAnswers';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { AppText, RecyclingList, TextTabs } from '../../common';
import { ImportFileCard } from './ImportFileCard';
import { AddedRowsNotices, HoldingsAssumptions, HoldingsWarnings } from './ImportNotices';
import { ImportQuestions } from './ImportQuestions';
import { ImportTransactionRow } from './ImportTransactionRow';
import { ResultingHoldingRow } from './ResultingHoldingRow';
import { SkippedRow } from './SkippedRow';
import { useRowEditor } from './useRowEditor';

const ROW_TABS = ['addedRows', 'skippedRows', 'existingRows'] as const;

type Tab = 'holdings' | (typeof ROW_TABS)[number];
type Item = ImportHolding | ImportRow | SkippedImportRow;

type ImportPreviewListProps = {
  fileName: string;
  preview: ImportPreview;
  answers: ImportAnswers;
  onChangeAnswers: (answers: ImportAnswers) => void;
  onChangeFile: () => void;
  onEditColumns: () => void;
};

function listItems({ holdingsAfter, addedRows, excludedRows, skippedRows, existingRows }: ImportPreview) {
  // An unticked row keeps its index in the list.
  const offeredRows = [...addedRows, ...excludedRows].sort((first, second) => first.line - second.line);
  return { holdings: holdingsAfter, addedRows: offeredRows, skippedRows, existingRows } satisfies Record<
    Tab,
    Item[]
  >;
}

export function ImportPreviewList({
  fileName,
  onChangeFile,
  onEditColumns,
  ...answerProps
}: ImportPreviewListProps) {
  const { preview, answers, onChangeAnswers } = answerProps;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { editRow, sheets } = useRowEditor(answers, onChangeAnswers);
  const items = useMemo(() => listItems(preview), [preview]);
  const [chosenTab, setChosenTab] = useState<Tab>('holdings');
  // The switch for estimates is on addedRows, so that tab stays when the switch has emptied it.
  const rowTabs = ROW_TABS.filter(
    (name) => items[name].length > 0 || (name === 'addedRows' && answers.skipEstimated),
  );
  const tab = rowTabs.find((name) => name === chosenTab) ?? 'holdings';

  function renderHolding(holding: ImportHolding) {
    const coinKey = preview.addedRows.find(({ coinId }) => coinId === holding.coinId)?.coinKey;
    return (
      <ResultingHoldingRow holding={holding} onPress={coinKey ? () => editRow({ coinKey }) : undefined} />
    );
  }

  function renderItem({ item }: { item: Item }) {
    if ('quantityBefore' in item) return renderHolding(item);
    if ('reason' in item) {
      const { coinKey = item.text, missingPrice } = item;
      return (
        <SkippedRow
          row={item}
          onPress={item.coinKey || missingPrice ? () => editRow({ coinKey, missingPrice }) : undefined}
        />
      );
    }
    if (tab === 'existingRows') return <ImportTransactionRow row={item} />;
    const selection = {
      isIncluded: !answers.excludedLines?.includes(item.line),
      onToggle: () => onChangeAnswers(toggleLine(answers, item.line)),
    };
    return (
      <ImportTransactionRow
        row={item}
        selection={item.addition ? undefined : selection}
        onPress={() => editRow(item)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ImportFileCard
        fileName={fileName}
        format={preview.format}
        onChangeFile={onChangeFile}
        onEditColumns={preview.format === 'custom' ? onEditColumns : undefined}
      />
      <ImportQuestions {...answerProps} onSearchCoin={(coinKey) => editRow({ coinKey })} />
      <View style={styles.tabs}>
        <TextTabs<Tab>
          options={[
            { value: 'holdings', label: t('portfolio.import.tabs.holdings') },
            ...rowTabs.map((value) => ({
              value,
              label: t(`portfolio.import.tabs.${value}`, { total: formatNumber(preview[value].length) }),
            })),
          ]}
          value={tab}
          onChange={setChosenTab}
          contentStyle={styles.tabContent}
        />
      </View>
      {tab === 'holdings' && (
        <>
          <AppText variant="bodySmall" color="textSecondary">
            {t('portfolio.import.holdings.hint')}
          </AppText>
          <HoldingsWarnings preview={preview} onShowTab={setChosenTab} />
        </>
      )}
      {tab === 'addedRows' && <AddedRowsNotices {...answerProps} />}
    </View>
  );

  return (
    <>
      <RecyclingList<Item>
        data={items[tab]}
        getItemType={() => tab}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.footer}>
            {tab === 'holdings' && <HoldingsAssumptions {...answerProps} onShowTab={setChosenTab} />}
          </View>
        }
        ListEmptyComponent={
          <AppText color="textTertiary" align="center" style={styles.empty}>
            {tab === 'holdings' ? t('portfolio.import.holdings.none') : t('portfolio.import.noRows')}
          </AppText>
        }
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  // The tabs scroll to the screen's edges.
  tabs: { marginHorizontal: -spacing.screen },
  tabContent: { paddingLeft: spacing.screen },
  footer: { gap: spacing.md, padding: spacing.screen },
  empty: { padding: spacing.xxl },
});
