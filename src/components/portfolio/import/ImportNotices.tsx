import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers, ImportPreview, SkippedImportRow } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';
import { AppText, Banner, Card, ListRow, Switch } from '../../common';

/** Skipping a row for one of these reasons cannot make a holding differ from the exchange. */
const HARMLESS_REASONS: SkippedImportRow['reason'][] = ['cash', 'transfer', 'needs_answer'];

type NoticesProps = {
  preview: ImportPreview;
  answers: ImportAnswers;
  onChangeAnswers: (answers: ImportAnswers) => void;
};

type OptionCardProps = {
  title: string;
  subtitle: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
};

function OptionCard({ value, onValueChange, ...texts }: OptionCardProps) {
  return (
    <Card variant="list">
      <ListRow
        {...texts}
        trailing={<Switch accessibilityLabel={texts.title} value={value} onValueChange={onValueChange} />}
        hasDivider={false}
      />
    </Card>
  );
}

/** What can make the holdings differ from those at the exchange. */
export function HoldingsNotices({
  preview,
  answers,
  onChangeAnswers,
  onShowTab,
}: NoticesProps & { onShowTab: (tab: 'addedRows' | 'skippedRows') => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { addedRows, skippedRows, replacedOpeningBalanceCount } = preview;
  const withTotal = (count: number) => ({ count, total: formatNumber(count) });
  const createAction = (tab: 'addedRows' | 'skippedRows') => ({
    label: t('portfolio.import.show'),
    onPress: () => onShowTab(tab),
  });
  const skippedCount = skippedRows.filter(({ reason }) => !HARMLESS_REASONS.includes(reason)).length;
  const openingCount = addedRows.filter(({ addition }) => addition === 'opening_balance').length;
  const unpricedCount = addedRows.filter(({ missingPrice }) => missingPrice).length;
  const hasWithdrawals = addedRows.some(
    ({ kind, side, isExternal }) => kind === 'transfer' && side === 'sell' && !isExternal,
  );

  return (
    <>
      {skippedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          color="accent"
          message={t('portfolio.import.notices.skipped', withTotal(skippedCount))}
          action={createAction('skippedRows')}
        />
      )}
      {unpricedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          color="accent"
          message={t('portfolio.import.notices.unpriced', withTotal(unpricedCount))}
          action={createAction('addedRows')}
        />
      )}
      {openingCount > 0 && (
        <Banner
          icon={CirclePlus}
          color="blue"
          message={t('portfolio.import.notices.openings', withTotal(openingCount))}
          action={createAction('addedRows')}
        />
      )}
      {replacedOpeningBalanceCount > 0 && (
        <Banner icon={Info} color="blue" message={t('portfolio.import.notices.replaced')} />
      )}
      {(hasWithdrawals || answers.areWithdrawalsExternal !== undefined) && (
        <OptionCard
          title={t('portfolio.import.ownWallets')}
          subtitle={t('portfolio.import.ownWalletsExplanation')}
          value={!answers.areWithdrawalsExternal}
          onValueChange={(isOwn) => onChangeAnswers({ ...answers, areWithdrawalsExternal: !isOwn })}
        />
      )}
    </>
  );
}

export function AddedRowsNotices({ preview, answers, onChangeAnswers }: NoticesProps) {
  const { t } = useTranslation();
  const hasEstimates = preview.addedRows.some(
    ({ isPriceEstimated, addition }) => isPriceEstimated && !addition,
  );
  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {t('portfolio.import.addedRowsHint')}
      </AppText>
      {preview.shortenedNoteCount > 0 && (
        <Banner
          icon={Info}
          message={t('portfolio.import.shortenedNotes', { count: preview.shortenedNoteCount })}
        />
      )}
      {(hasEstimates || answers.skipEstimated !== undefined) && (
        <OptionCard
          title={t('portfolio.import.includeEstimates')}
          subtitle={t('portfolio.import.estimatesExplanation')}
          value={!answers.skipEstimated}
          onValueChange={(isIncluded) => onChangeAnswers({ ...answers, skipEstimated: !isIncluded })}
        />
      )}
    </>
  );
}
