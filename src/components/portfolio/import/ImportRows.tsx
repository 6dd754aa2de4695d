import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { ImportRow, SkippedImportRow } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes } from '../../../theme';
import { IconTile } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';
import { PortfolioRow } from '../PortfolioRow';
import { useTransactionTexts } from '../useTransactionTexts';

export function ImportedRow({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { estimateTag, ...texts } = useTransactionTexts(row, row.symbol);
  const lineTag = { label: t('portfolio.import.line', { line: row.line }) };
  return (
    <PortfolioRow
      {...texts}
      leading={<CoinIcon coinId={row.coinId} />}
      tags={[lineTag, estimateTag]}
      testID="import-row"
    />
  );
}

type SkippedRowProps = { row: SkippedImportRow; onEnterPrice: () => void };

export function SkippedRow({ row: { line, reason, text, missingPrice }, onEnterPrice }: SkippedRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <PortfolioRow
      leading={
        missingPrice ? (
          <CoinIcon coinId={missingPrice.coinId} />
        ) : (
          <IconTile icon={CircleSlash} color="textSecondary" size={sizes.logo} />
        )
      }
      title={t('portfolio.import.line', { line })}
      subtitle={t(`portfolio.import.reasons.${reason}`, {
        text: reason === 'future_date' ? formatDate(text) : text,
      })}
      tags={missingPrice && [{ label: t('portfolio.import.enterPrice'), color: 'accent', icon: Pencil }]}
      onPress={missingPrice && onEnterPrice}
      testID="skipped-row"
    />
  );
}
