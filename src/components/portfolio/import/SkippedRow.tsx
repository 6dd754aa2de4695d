import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import type { SkippedImportRow } from '../../../api/generated';
import { joinDetails, toNonBreaking } from '../../../i18n/text';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes } from '../../../theme';
import { IconTile } from '../../common';
import { PortfolioRow } from '../PortfolioRow';
import { usePrivateFormatters } from '../usePrivateFormatters';

export function SkippedRow({ row, onPress }: { row: SkippedImportRow; onPress?: () => void }) {
  const { line, reason, text, date, symbol, quantity, coinKey, missingPrice } = row;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatQuantity } = usePrivateFormatters();
  const lineLabel = t('portfolio.import.line', { line });
  const amount = quantity ? formatQuantity(quantity, symbol) : symbol;
  return (
    <PortfolioRow
      leading={<IconTile icon={CircleSlash} color="textSecondary" size={sizes.logo} />}
      title={joinDetails([amount, date && toNonBreaking(formatDate(date))]) || lineLabel}
      subtitle={t(`portfolio.import.reasons.${reason}`, {
        text: reason === 'future_date' ? formatDate(text) : text,
      })}
      tags={[
        Boolean(amount || date) && { label: lineLabel },
        missingPrice !== undefined && {
          label: t('portfolio.import.enterPrice'),
          color: 'accent',
          icon: Pencil,
        },
        coinKey !== undefined && { label: t('portfolio.import.chooseCoin'), color: 'accent', icon: Search },
      ]}
      onPress={onPress}
      testID="skipped-row"
    />
  );
}
