import { useTranslation } from 'react-i18next';
import type { ImportHolding } from '../../../api/generated';
import { CoinIcon } from '../../markets/CoinIcon';
import { PortfolioRow } from '../PortfolioRow';
import { usePrivateFormatters } from '../usePrivateFormatters';

export function ResultingHoldingRow({ holding, onPress }: { holding: ImportHolding; onPress?: () => void }) {
  const { coinId, name, symbol, quantity, quantityBefore } = holding;
  const { t } = useTranslation();
  const { formatQuantity } = usePrivateFormatters();

  function describeChange(): string {
    if (quantityBefore === '0') return t('portfolio.import.holdings.added');
    if (quantityBefore === quantity) return t('portfolio.import.holdings.unchanged');
    return t('portfolio.import.holdings.before', { quantity: formatQuantity(quantityBefore) });
  }

  return (
    <PortfolioRow
      leading={<CoinIcon coinId={coinId} />}
      title={name}
      subtitle={symbol}
      value={formatQuantity(quantity)}
      detail={describeChange()}
      detailColor={quantityBefore === quantity ? 'textTertiary' : 'accent'}
      onPress={onPress}
      testID="import-holding"
    />
  );
}
