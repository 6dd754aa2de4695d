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

type OnShowTab = (tab: 'addedRows' | 'skippedRows') => void;

type CountBannerProps = {
  notice: 'skipped' | 'unpriced' | 'corrected' | 'openings';
  count: number;
  onShow: () => void;
};

function CountBanner({ notice, count, onShow }: CountBannerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (count === 0) return null;
  return (
    <Banner
      icon={notice === 'openings' ? CirclePlus : TriangleAlert}
      color={notice === 'openings' ? 'blue' : 'accent'}
      message={t(`portfolio.import.notices.${notice}`, { count, total: formatNumber(count) })}
      action={{ label: t('portfolio.import.show'), onPress: onShow }}
    />
  );
}

/** What the user should check before adding the rows. */
export function HoldingsWarnings({ preview, onShowTab }: { preview: ImportPreview; onShowTab: OnShowTab }) {
  const skippedCount = preview.skippedRows.filter(({ reason }) => !HARMLESS_REASONS.includes(reason)).length;
  const unpricedCount = preview.addedRows.filter(({ missingPrice }) => missingPrice).length;
  return (
    <>
      <CountBanner notice="corrected" count={preview.correctedCount} onShow={() => onShowTab('addedRows')} />
      <CountBanner notice="skipped" count={skippedCount} onShow={() => onShowTab('skippedRows')} />
      <CountBanner notice="unpriced" count={unpricedCount} onShow={() => onShowTab('addedRows')} />
    </>
  );
}

/** What the holdings assume beyond the file's rows. */
export function HoldingsAssumptions({
  preview,
  answers,
  onChangeAnswers,
  onShowTab,
}: NoticesProps & { onShowTab: OnShowTab }) {
  const { t } = useTranslation();
  const { addedRows, replacedOpeningBalanceCount } = preview;
  const openingCount = addedRows.filter(({ addition }) => addition === 'opening_balance').length;
  const hasWithdrawals = addedRows.some(
    ({ kind, side, isExternal }) => kind === 'transfer' && side === 'sell' && !isExternal,
  );
  return (
    <>
      {(hasWithdrawals || answers.areWithdrawalsExternal !== undefined) && (
        <OptionCard
          title={t('portfolio.import.ownWallets')}
          subtitle={t('portfolio.import.ownWalletsExplanation')}
          value={!answers.areWithdrawalsExternal}
          onValueChange={(isOwn) => onChangeAnswers({ ...answers, areWithdrawalsExternal: !isOwn })}
        />
      )}
      <CountBanner notice="openings" count={openingCount} onShow={() => onShowTab('addedRows')} />
      {replacedOpeningBalanceCount > 0 && (
        <Banner icon={Info} color="blue" message={t('portfolio.import.notices.replaced')} />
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
